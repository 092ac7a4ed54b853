import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../services/api';
import { signedIn, signedOut, tokenRenewed } from '../../state/sessionSlice';
import { deleteSession, saveSession } from './sessionStorage';

export const sessionListeners = [
  {
    matcher: isAnyOf(signedIn, tokenRenewed),
    effect: (_action, { extra, getState }) =>
      saveSession(extra.device.secureStore, getState().session),
  },
  {
    actionCreator: signedOut,
    effect: (_action, { extra }) => deleteSession(extra.device.secureStore),
  },
  {
    actionCreator: signedOut,
    effect: (_action, { extra }) => extra.device.sharing.deleteSharedFiles(),
  },
  {
    matcher: isAnyOf(signedIn, signedOut),
    effect: (_action, { dispatch }) => dispatch(api.util.resetApiState()),
  },
];
