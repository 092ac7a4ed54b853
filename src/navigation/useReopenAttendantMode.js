import { useStore } from 'react-redux';

import { selectIsModeOpen } from '../features/Attendant/attendantSlice';
import { navigationRef } from './navigationRef';

/** Returns the navigator's `onReady`, which reopens the scanner if the app was closed on it. */
export function useReopenAttendantMode() {
  const store = useStore();

  return function reopenAttendantMode() {
    const wasOpenedByLink = navigationRef.getRootState().routes.at(-1).name !== 'Tabs';
    if (selectIsModeOpen(store.getState()) && !wasOpenedByLink) {
      navigationRef.navigate('Attendant');
    }
  };
}
