import { createAuthorizationHeader } from '../../services/httpClient';
import { selectToken, signedOut } from '../../state/sessionSlice';

const SIGNED_OUT_TOKEN_KEY = 'signedOutToken';

/** A thunk that ends the server's session of an earlier sign-out, if that is still to do. */
export const sendPendingSignOut =
  () =>
  async (_dispatch, _getState, { device: { secureStore }, httpClient }) => {
    const token = await secureStore.getItem(SIGNED_OUT_TOKEN_KEY).catch(() => null);
    if (!token) return;
    const response = await httpClient
      .post('/auth/sign-out', undefined, { headers: createAuthorizationHeader(token) })
      .catch(() => null);
    if ([204, 401].includes(response?.status)) {
      await secureStore.deleteItem(SIGNED_OUT_TOKEN_KEY);
    }
  };

/** A thunk that signs out at once, also offline. `endReason` is that of `signedOut`. */
export const signOut =
  (endReason = null) =>
  async (dispatch, getState, { device }) => {
    const token = selectToken(getState());
    dispatch(signedOut({ endReason }));
    if (token) {
      await device.secureStore.setItem(SIGNED_OUT_TOKEN_KEY, token);
      await dispatch(sendPendingSignOut());
    }
  };
