import { isOutcomeUnknown } from '../../services/apiError';
import { attendantApi } from '../../services/Attendant/attendantApi';
import { selectIsOnline } from '../../state/connectivitySlice';
import { MIN_DECILITRES, toDecilitres } from '../../utils/litres';
import { selectOfflineSettings, timeObserved } from './attendantSlice';
import { parseCrockfordCode } from './crockford';
import { readDeviceTime } from './deviceTime';
import { checkTokenOffline } from './offlineCheck';
import { loadRecords } from './redemptionLog';
import { isQueued, sumDispensedDecilitres } from './redemptionRecords';
import { selectRevocationIndex } from './revocationsSlice';
import { decodeToken } from './tokenFormat';

/**
 * A pass that may be redeemed.
 * @typedef {object} VerifiedPass
 * @property {'online' | 'offline'} mode
 * @property {string} passCode
 * @property {string} passId
 * @property {string} ownerHash
 * @property {string} grade
 * @property {number} availableDecilitres
 * @property {string} [driverPlate]
 * @property {number} [expiresAt] The expiry of a token that was checked offline.
 */

const refuse = (code) => ({ error: { code } });

function toOnlinePass(passCode, { remainingLitres, ...lookup }, records) {
  // The server's balance does not yet include this device's queue.
  const queued = records.filter((record) => isQueued(record) && record.passId === lookup.passId);
  const availableDecilitres = toDecilitres(remainingLitres) - sumDispensedDecilitres(queued);
  if (availableDecilitres < MIN_DECILITRES) {
    return refuse('pass_used_by_queue');
  }
  return { pass: { ...lookup, mode: 'online', passCode, availableDecilitres } };
}

const lookUpOffline = (passCode, records) => (dispatch, getState) => {
  const { refusal, claims, availableDecilitres } = checkTokenOffline(passCode, {
    settings: selectOfflineSettings(getState()),
    revocationIndex: selectRevocationIndex(getState()),
    records,
    now: dispatch(readDeviceTime()),
  });
  if (claims) {
    // A signed issue time proves that the real time is no earlier.
    dispatch(timeObserved(claims.issuedAt));
  }
  if (refusal) {
    return refuse(refusal);
  }
  const { passId, ownerHash, grade, expiresAt } = claims;
  return {
    pass: { mode: 'offline', passCode, passId, ownerHash, grade, expiresAt, availableDecilitres },
  };
};

/**
 * A thunk that verifies scanned or typed `text` with the server or, if that is unreachable, on the
 * device. It resolves to `{pass}` (a VerifiedPass) or `{error}`.
 */
export const lookUpPass = (text) => async (dispatch, getState) => {
  const isToken = decodeToken(text) !== null;
  const passCode = isToken ? text.trim() : parseCrockfordCode(text);
  if (!passCode) {
    return refuse('pass_code_invalid');
  }
  const { records, error: storageError } = await dispatch(loadRecords());
  if (storageError) {
    return { error: storageError };
  }
  if (selectIsOnline(getState())) {
    const { data, error } = await dispatch(
      attendantApi.endpoints.lookUpPass.initiate({ passCode }, { track: false }),
    );
    if (data) {
      return toOnlinePass(passCode, data, records);
    }
    if (!isOutcomeUnknown(error)) {
      return { error };
    }
  }
  return isToken ? dispatch(lookUpOffline(passCode, records)) : refuse('offline_short_code');
};
