import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../services/api';
import { authApi } from '../../services/Auth/authApi';
import { profileApi } from '../../services/Profile/profileApi';
import { securityApi } from '../../services/Profile/securityApi';
import { signInMethodsApi } from '../../services/Profile/signInMethodsApi';
import { updatesResumed } from '../../state/connectivitySlice';
import { appForegrounded, appStarted } from '../../state/lifecycleActions';
import { signedIn, signedOut, tokenRenewed } from '../../state/sessionSlice';
import { matchAppliedAction } from '../../state/userActionsSlice';
import { saveSession } from './sessionStorage';
import { sendPendingSignOut } from './signOut';

const { freezeAccount, freezeWithRevokedToken } = securityApi.endpoints;
const { verifyPasskey, verifySocialCredential } = signInMethodsApi.endpoints;

export const sessionListeners = [
  {
    matcher: isAnyOf(signedIn, signedOut, tokenRenewed),
    effect: (_action, { extra, getState }) =>
      saveSession(extra.device.secureStore, getState().session),
  },
  {
    actionCreator: signedOut,
    effect: (_action, { extra }) => extra.device.sharing.deleteSharedFiles(),
  },
  {
    matcher: isAnyOf(signedIn, signedOut),
    effect: (_action, { dispatch }) => dispatch(api.util.resetApiState()),
  },
  {
    matcher: isAnyOf(appStarted, appForegrounded, updatesResumed),
    effect: (_action, { dispatch }) => dispatch(sendPendingSignOut()),
  },
  // The answer to each of these actions can come after a restart, when its screen is gone.
  {
    matcher: isAnyOf(...[authApi.endpoints.verifyOtp, verifyPasskey].map(matchAppliedAction)),
    effect: ({ payload }, { dispatch }) => dispatch(signedIn(payload.data)),
  },
  {
    matcher: matchAppliedAction(verifySocialCredential),
    effect: ({ payload: { data } }, { dispatch }) =>
      data.session && dispatch(signedIn(data.session)),
  },
  {
    matcher: matchAppliedAction(profileApi.endpoints.deleteAccount),
    effect: (_action, { dispatch }) => dispatch(signedOut({ endReason: 'account_deleted' })),
  },
  {
    matcher: isAnyOf(matchAppliedAction(freezeAccount), matchAppliedAction(freezeWithRevokedToken)),
    effect: (_action, { dispatch }) => dispatch(signedOut({ endReason: 'account_frozen' })),
  },
];
