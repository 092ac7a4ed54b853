// A fill that this device recorded is changed through the queue, so it needs no connection.
// One from another phone has no pass code here, and is changed by a request of its own.
import { attendantApi } from '../../services/Attendant/attendantApi';
import { toLitresString } from '../../utils/litres';
import { readDeviceTime } from './deviceTime';
import { storeResults, updateRecord } from './redemptionLog';
import { applyResult, isChangeable, isReversed, sumDispensedDecilitres } from './redemptionRecords';
import { redemptionQueued } from './syncQueue';

const { endpoints } = attendantApi;

const queueChange = (record, buildChange) => async (dispatch) => {
  const now = dispatch(readDeviceTime());
  if (!isChangeable(record, now)) {
    return { error: { code: isReversed(record) ? 'already_reversed' : 'change_period_over' } };
  }
  const { error } = await dispatch(
    updateRecord(record.id, (stored) => ({
      ...stored,
      ...buildChange(now),
      status: 'queued',
      remainingDecilitres: undefined,
      changeRefusal: undefined,
      isConflictSeen: false,
    })),
  );
  dispatch(redemptionQueued());
  return { error: error && { code: 'change_storage_failed' } };
};

const sendChange = (endpoint, body) => async (dispatch) => {
  const { data, error } = await dispatch(endpoint.initiate(body, { track: false }));
  const applyChange = (record) => (record.id === body.id ? applyResult(record, data) : record);
  return error ? { error } : dispatch(storeResults((records) => records.map(applyChange)));
};

/** A thunk that replaces the litres of `record`, and resolves to `{error}`. */
export const correctRedemption = (record, decilitres) =>
  record.passCode
    ? queueChange(record, (now) => ({ decilitres, correctedAt: now }))
    : sendChange(endpoints.correctRedemption, {
        id: record.id,
        litres: toLitresString(decilitres),
      });

/** A thunk that withdraws `record`, and resolves to `{error}`. */
export const reverseRedemption = (record) =>
  record.passCode
    ? queueChange(record, (now) => ({ reversedAt: now }))
    : sendChange(endpoints.reverseRedemption, { id: record.id });

/** The most that `record` can become: its limit at the scan, and what later fills leave of the pass. */
export function calculateCorrectionLimit(record, records) {
  const laterRecords = records.filter(
    ({ passId, redeemedAt }) => passId === record.passId && redeemedAt > record.redeemedAt,
  );
  const { maxDecilitres = Infinity, passDecilitres = maxDecilitres } = record;
  const limit = Math.min(maxDecilitres, passDecilitres - sumDispensedDecilitres(laterRecords));
  return Math.max(limit, record.decilitres);
}
