import { isAnyOf } from '@reduxjs/toolkit';

import { i18n } from '../../locales/i18n';
import { authApi } from '../../services/Auth/authApi';
import { connectionRestored } from '../../state/connectivitySlice';
import { selectIsSignedIn, signedIn } from '../../state/sessionSlice';
import { getErrorText } from '../../utils/errorText';
import { showToast } from '../../utils/toast';
import { languageChanged, selectLanguage } from '../Preferences/preferencesSlice';
import { selectPendingIdentity } from './pendingIdentitySlice';
import { linkPendingIdentity } from './signInFlows';

const { getMe, updateMe } = authApi.endpoints;

/** The account's language decides the language of its SMS messages, and follows the app's. */
function saveLanguage(action, { dispatch, getState }) {
  const state = getState();
  const user = signedIn.match(action) ? action.payload.user : getMe.select()(state).data;
  const language = selectLanguage(state);
  const isDifferent = user ? user.language !== language : languageChanged.match(action);
  if (selectIsSignedIn(state) && isDifferent) {
    dispatch(updateMe.initiate({ language }, { track: false }));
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
  { matcher: isAnyOf(signedIn, languageChanged, connectionRestored), effect: saveLanguage },
  { actionCreator: signedIn, effect: linkIdentityAfterSignIn },
];
