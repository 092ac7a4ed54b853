import { createAuthorizationHeader } from '../../services/httpClient';
import { selectToken, signedOut } from '../../state/sessionSlice';

/** A thunk that signs out at once. Revoking the server's session is best effort, so it works offline. */
export const signOut =
  () =>
  (dispatch, getState, { httpClient }) => {
    const headers = createAuthorizationHeader(selectToken(getState()));
    dispatch(signedOut());
    return httpClient.post('/auth/sign-out', undefined, { headers }).catch(() => null);
  };
