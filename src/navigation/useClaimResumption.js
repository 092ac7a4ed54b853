import { useStore } from 'react-redux';

import { selectOpenClaimToken } from '../features/Transfers/transfersSlice';
import { navigationRef } from './navigationRef';

/** Returns the navigator's `onReady`, which reopens the claim that was open when the app stopped. */
export function useClaimResumption() {
  const store = useStore();

  return function resumeClaim() {
    const token = selectOpenClaimToken(store.getState());
    const wasStartedByLink = navigationRef.getCurrentRoute().name === 'Claim';
    if (token && !wasStartedByLink) {
      navigationRef.navigate('Claim', { token });
    }
  };
}
