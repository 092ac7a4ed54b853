import { useSelector } from 'react-redux';

import { selectOwnQueue } from './redemptionLogSlice';

/** The number of the signed-in user's redemptions that only this device has. */
export function useUnsyncedRedemptionCount() {
  return useSelector(selectOwnQueue).length;
}
