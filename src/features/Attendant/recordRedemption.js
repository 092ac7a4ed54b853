import { isOutcomeUnknown } from '../../services/apiError';
import { attendantApi } from '../../services/Attendant/attendantApi';
import { selectUserId } from '../../state/sessionSlice';
import { toDecilitres, toLitresString } from '../../utils/litres';
import { readDeviceTime } from './deviceTime';
import { updateRecord, updateRecords } from './redemptionLog';
import { sendingFinished, sendingStarted } from './redemptionLogSlice';
import { applyResult } from './redemptionRecords';
import { redemptionQueued } from './syncQueue';

const omitRecord = (records, id) => records.filter((record) => record.id !== id);

const saveRecord = (record) =>
  updateRecords((records) => [...omitRecord(records, record.id), record]);

const saveAndSend = (record) => async (dispatch) => {
  const { id, passCode, decilitres } = record;
  const { error: storageError } = await dispatch(saveRecord(record));
  if (storageError) {
    return { error: storageError };
  }
  const body = { id, passCode, litres: toLitresString(decilitres) };
  const { data, error } = await dispatch(
    attendantApi.endpoints.createRedemption.initiate(body, { track: false }),
  );
  if (data) {
    await dispatch(updateRecord(id, (stored) => applyResult(stored, data)));
    return { remainingDecilitres: toDecilitres(data.remainingLitres) };
  }
  // The fuel has been dispensed, so only the server's own refusal removes the record.
  const isRefused = error.status >= 400 && error.status !== 401 && !isOutcomeUnknown(error);
  if (!isRefused) {
    return {};
  }
  await dispatch(updateRecords((records) => omitRecord(records, id)));
  return { refusal: error };
};

const recordOnline = (record) => async (dispatch) => {
  dispatch(sendingStarted(record.id));
  const result = await dispatch(saveAndSend(record));
  dispatch(sendingFinished());
  return result;
};

/**
 * A thunk that stores a redemption of `pass` (a VerifiedPass) and, if that was verified online,
 * sends it. It resolves to a storage `{error}`, the server's `{refusal}`, or on success to
 * `{remainingDecilitres}` if that is known. With `wasRefused` it only queues the redemption, which
 * the sync then records as a conflict for an operator.
 */
export const recordRedemption =
  ({ id, pass, decilitres, stationId, wasRefused = false }) =>
  async (dispatch, getState) => {
    const { mode, passCode, passId, ownerHash, grade, expiresAt = Infinity } = pass;
    const record = {
      id,
      attendantId: selectUserId(getState()),
      stationId,
      passCode,
      passId,
      ownerHash,
      grade,
      decilitres,
      mode,
      status: 'queued',
      // A token that was valid at the scan can expire while the pump runs.
      redeemedAt: Math.min(dispatch(readDeviceTime()), expiresAt),
    };
    const { error, refusal, remainingDecilitres } = await dispatch(
      mode === 'online' && !wasRefused ? recordOnline(record) : saveRecord(record),
    );
    dispatch(redemptionQueued());
    return { error, refusal, remainingDecilitres };
  };
