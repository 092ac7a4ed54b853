import { useSelector } from 'react-redux';

import { authApi } from '../../services/Auth/authApi';
import { passesApi } from '../../services/Passes/passesApi';
import { selectIsSignedIn } from '../../state/sessionSlice';

/**
 * Subscribes to the user and their passes for the whole session, whichever screen is open. That
 * keeps both in the cache and refreshes the offline tokens on each foreground and reconnection.
 */
export function useWalletSubscription() {
  const skip = !useSelector(selectIsSignedIn);
  authApi.endpoints.getMe.useQuerySubscription(undefined, { skip });
  passesApi.endpoints.getCurrentPasses.useQuerySubscription(undefined, { skip });
}
