import { useSelector } from 'react-redux';

import { selectSendableQueue } from './redemptionLogSlice';

/** The number of queued redemptions that the signed-in user can send. */
export function useUnsyncedRedemptionCount() {
  return useSelector(selectSendableQueue).length;
}
