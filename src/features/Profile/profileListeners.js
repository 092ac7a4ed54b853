import { isAnyOf } from '@reduxjs/toolkit';

import { MINUTE_MS } from '../../constants/durations';
import { i18n } from '../../locales/i18n';
import { authApi } from '../../services/Auth/authApi';
import { signInMethodsApi } from '../../services/Profile/signInMethodsApi';
import { updatesResumed } from '../../state/connectivitySlice';
import { appStarted } from '../../state/lifecycleActions';
import { selectIsSignedIn, signedIn } from '../../state/sessionSlice';
import { matchAppliedAction } from '../../state/userActionsSlice';
import {
  languageChanged,
  languageSaved,
  selectIsLanguageUnsaved,
  selectLanguage,
} from '../Preferences/preferencesSlice';
import { showActionError } from './actionErrorToast';
import { identityDiscarded, identityVerified, selectPendingIdentity } from './pendingIdentitySlice';
import { linkPendingIdentity } from './signInFlows';

// The server's CHALLENGE_LIFETIME.
const IDENTITY_TICKET_LIFETIME_MS = 15 * MINUTE_MS;

/** Saves a language that the user chose on this phone. The account's SMS messages follow it. */
async function saveLanguage(_action, { dispatch, getState }) {
  const state = getState();
  if (!selectIsSignedIn(state) || !selectIsLanguageUnsaved(state)) return;
  const language = selectLanguage(state);
  const request = authApi.endpoints.saveLanguage.initiate(language, { track: false });
  if ((await dispatch(request)).data) {
    dispatch(languageSaved(language));
  }
}

function storeNewIdentity({ payload: { request, data } }, { dispatch }) {
  const { identityTicket } = data;
  if (!identityTicket) return;
  const expiresAt = Date.now() + IDENTITY_TICKET_LIFETIME_MS;
  dispatch(identityVerified({ provider: request.body.provider, identityTicket, expiresAt }));
}

function discardExpiredIdentity(_action, { dispatch, getState }) {
  if (selectPendingIdentity(getState())?.expiresAt <= Date.now()) {
    dispatch(identityDiscarded());
  }
}

async function linkIdentityAfterSignIn(_action, { dispatch, getOriginalState }) {
  const identity = selectPendingIdentity(getOriginalState());
  if (!identity) return;
  try {
    await dispatch(linkPendingIdentity(identity));
  } catch (error) {
    const provider = i18n.t(`profile:providers.${identity.provider}`);
    showActionError(error, i18n.t('profile:methods.notLinkedToast', { provider }));
  }
}

export const profileListeners = [
  { matcher: isAnyOf(appStarted, signedIn, languageChanged, updatesResumed), effect: saveLanguage },
  {
    matcher: matchAppliedAction(signInMethodsApi.endpoints.verifySocialCredential),
    effect: storeNewIdentity,
  },
  { actionCreator: appStarted, effect: discardExpiredIdentity },
  { actionCreator: signedIn, effect: linkIdentityAfterSignIn },
];
