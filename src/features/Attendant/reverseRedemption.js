import { attendantApi } from '../../services/Attendant/attendantApi';
import { readDeviceTime } from './deviceTime';
import { updateRecord } from './redemptionLog';
import { selectOwnRecords } from './redemptionLogSlice';
import { isReversible } from './redemptionRecords';
import { redemptionQueued } from './syncQueue';

/**
 * A thunk that reverses one of the user's redemptions and resolves to `{error}`. One that this
 * device recorded goes through the queue, so it needs no connection even if it has synced.
 */
export const reverseRedemption = (id) => async (dispatch, getState) => {
  const record = selectOwnRecords(getState()).find((candidate) => candidate.id === id);
  if (!record) {
    return dispatch(attendantApi.endpoints.reverseRedemption.initiate(id, { track: false }));
  }
  const now = dispatch(readDeviceTime());
  if (!isReversible(record, now) || !record.passCode) {
    return { error: { code: 'reversal_period_over' } };
  }
  const { error } = await dispatch(
    updateRecord(id, (stored) => ({ ...stored, status: 'queued', reversedAt: now })),
  );
  dispatch(redemptionQueued());
  return { error };
};
