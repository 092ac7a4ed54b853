import { isAnyOf } from '@reduxjs/toolkit';

import { i18n } from '../../locales/i18n';
import { authApi } from '../../services/Auth/authApi';
import { updatesResumed } from '../../state/connectivitySlice';
import { appStarted } from '../../state/lifecycleActions';
import { selectIsSignedIn, signedIn } from '../../state/sessionSlice';
import { getErrorText } from '../../utils/errorText';
import { showToast } from '../../utils/toast';
import {
  languageChanged,
  languageSaved,
  selectIsLanguageUnsaved,
  selectLanguage,
} from '../Preferences/preferencesSlice';
import { selectPendingIdentity } from './pendingIdentitySlice';
import { linkPendingIdentity } from './signInFlows';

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

async function linkIdentityAfterSignIn(_action, { dispatch, getOriginalState }) {
  const identity = selectPendingIdentity(getOriginalState());
  if (!identity) return;
  try {
    await dispatch(linkPendingIdentity(identity));
  } catch (error) {
    const provider = i18n.t(`profile:providers.${identity.provider}`);
    const title = i18n.t('profile:methods.notLinkedToast', { provider });
    showToast({ type: 'error', title, message: getErrorText(error) });
  }
}

export const profileListeners = [
  { matcher: isAnyOf(appStarted, signedIn, languageChanged, updatesResumed), effect: saveLanguage },
  { actionCreator: signedIn, effect: linkIdentityAfterSignIn },
];
