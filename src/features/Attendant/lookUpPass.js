import { isOutcomeUnknown } from '../../services/apiError';
import { attendantApi } from '../../services/Attendant/attendantApi';
import { selectIsOnline } from '../../state/connectivitySlice';
import { MIN_DECILITRES, toDecilitres } from '../../utils/litres';
import { reservationAbandoned, reservationCancelled, selectAbandonedIds } from './activeFillSlice';
import { accessRefused, isAccessRefusal } from './attendantSlice';
import { selectRecords, selectSendableQueue } from './redemptionLogSlice';
import { isQueued, sumDispensedDecilitres, toSyncItem } from './redemptionRecords';

// The most queued fills that the server applies before a look-up.
const MAX_ATTACHED_COUNT = 20;

/** The oldest queued fills, if the pass may have one. A typed code has no `passId`. */
function selectAttachedRecords(state, passId) {
  const queue = selectSendableQueue(state);
  const isNeeded = !passId || queue.some((record) => record.passId === passId);
  return isNeeded ? queue.slice(0, MAX_ATTACHED_COUNT) : [];
}

/** `unreportedRecords` are the queued fills that the server's balance does not include. */
function readLookup(lookup, unreportedRecords) {
  const { passId, ownerHash, grade, limitedBy, pricePerLitre, driverPlate, driverTerms } = lookup;
  const queuedDecilitres = sumDispensedDecilitres(
    unreportedRecords.filter((record) => record.passId === passId),
  );
  const balanceDecilitres = toDecilitres(lookup.remainingLitres) - queuedDecilitres;
  // The owner's cap is for this fill alone.
  const limitDecilitres =
    toDecilitres(lookup.availableLitres) - (limitedBy === 'owner_cap' ? 0 : queuedDecilitres);
  const availableDecilitres = Math.min(limitDecilitres, balanceDecilitres);
  if (availableDecilitres < MIN_DECILITRES) {
    return { refusal: { code: 'pass_used_by_queue' } };
  }
  const pass = {
    passId,
    ownerHash,
    grade,
    availableDecilitres,
    limitedBy: balanceDecilitres < limitDecilitres ? 'balance' : limitedBy,
    balanceDecilitres,
    reservedUntil: Date.parse(lookup.reservedUntil),
    pricePerLitre,
    driverPlate,
    driverTerms,
    requiresOdometer: lookup.requiresOdometer,
  };
  return { pass };
}

/**
 * A thunk that asks the server to check `passCode` and reserve its pass under the fill's `id`.
 * It resolves to `{pass}`, to `{refusal}`, or to `{error}` if the server did not judge the code.
 */
export const lookUpPass =
  ({ id, passCode, passId }) =>
  async (dispatch, getState) => {
    const attachedRecords = selectAttachedRecords(getState(), passId);
    const unreportedRecords = selectRecords(getState()).filter(
      (record) => isQueued(record) && !record.syncedAt && !attachedRecords.includes(record),
    );
    const body = { id, passCode, queuedRedemptions: attachedRecords.map(toSyncItem) };
    const { data, error } = await dispatch(
      attendantApi.endpoints.lookUpPass.initiate(body, { track: false }),
    );
    if (data) {
      return readLookup(data, unreportedRecords);
    }
    if (isAccessRefusal(error)) {
      dispatch(accessRefused(error.code));
    }
    const isUnjudged = isOutcomeUnknown(error) || [401, 429].includes(error.status);
    return isUnjudged ? { error } : { refusal: error };
  };

const sendCancellation = (id) => async (dispatch) => {
  const { error } = await dispatch(
    attendantApi.endpoints.cancelReservation.initiate(id, { track: false }),
  );
  if (!error) {
    dispatch(reservationCancelled(id));
  }
};

/** A thunk that frees the pass of a fill that will not be recorded, now or once connected. */
export const cancelReservation = (id) => (dispatch, getState) => {
  dispatch(reservationAbandoned(id));
  if (selectIsOnline(getState())) {
    dispatch(sendCancellation(id));
  }
};

export const resendCancellations = () => (dispatch, getState) =>
  selectAbandonedIds(getState()).forEach((id) => dispatch(sendCancellation(id)));
