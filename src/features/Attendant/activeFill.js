// Opens and closes the fill at the pump. recordRedemption.js stores it.
import { selectIsOnline } from '../../state/connectivitySlice';
import { selectUserId } from '../../state/sessionSlice';
import {
  deviceCheckApplied,
  fillClosed,
  fillStarted,
  mayHaveDispensed,
  selectActiveFill,
  selectTypedLookupIds,
  serverCheckApplied,
  typedLookupStarted,
} from './activeFillSlice';
import { selectOfflineSettings, selectStationId, timeObserved } from './attendantSlice';
import { readDeviceTime } from './deviceTime';
import { cancelReservation, lookUpPass } from './lookUpPass';
import { checkCodeOffline, decodeScannedCode } from './offlineCheck';
import { loadRecords } from './redemptionLog';
import { selectRecord, selectRecords } from './redemptionLogSlice';
import { selectRevocations } from './revocationsSlice';

/** How long the attendant waits for the server before the device's own check applies. */
const SERVER_WAIT_MS = 2_000;

const sleep = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

const createFill =
  (passCode) =>
  (dispatch, getState, { device }) => ({
    id: device.system.createUuid(),
    attendantId: selectUserId(getState()),
    stationId: selectStationId(getState()),
    passCode,
    scannedAt: dispatch(readDeviceTime()),
  });

const checkOnDevice = (fill, code) => async (dispatch, getState) => {
  // Each signature blocks a cheap phone for 100 ms or more, so the form is drawn first.
  await sleep(0);
  const { pass, refusal, isAuthentic } = checkCodeOffline(code, {
    settings: selectOfflineSettings(getState()),
    revocations: selectRevocations(getState()),
    records: selectRecords(getState()),
    now: fill.scannedAt,
  });
  // A signed issue time proves that the real time is no earlier.
  const scannedAt = Math.max(fill.scannedAt, isAuthentic ? code.token.claims.issuedAt : 0);
  dispatch(timeObserved(scannedAt));
  return { id: fill.id, scannedAt, pass, refusal };
};

const checkOnServer = (fill) => async (dispatch, getState) => {
  if (!selectIsOnline(getState())) {
    return;
  }
  const { id, passCode } = fill;
  const { pass, refusal } = await dispatch(lookUpPass({ id, passCode, passId: fill.pass.passId }));
  if (selectRecord(getState(), id)) {
    return;
  }
  if (selectActiveFill(getState())?.id !== id) {
    dispatch(cancelReservation(id));
  } else if (pass || refusal) {
    dispatch(serverCheckApplied({ id, pass, refusal }));
  }
};

/**
 * A thunk that opens a fill for the scanned `text` at once, and checks the code on the device and
 * the server together. It resolves to `{error}` if no fill opens, or once a check has applied.
 */
export const startScannedFill = (text) => async (dispatch) => {
  const code = decodeScannedCode(text);
  if (!code) {
    return { error: { code: 'pass_code_invalid' } };
  }
  const { error } = await dispatch(loadRecords());
  if (error) {
    return { error };
  }
  const { passId, ownerHash, grade, expiresAt } = code.token.claims;
  const fill = {
    ...dispatch(createFill(text.trim())),
    shownAt: code.proof?.shownAt,
    expiresAt,
    status: 'checking',
    pass: { passId, ownerHash, grade },
  };
  dispatch(fillStarted(fill));

  const serverWait = Promise.race([dispatch(checkOnServer(fill)), sleep(SERVER_WAIT_MS)]);
  const deviceCheck = await dispatch(checkOnDevice(fill, code));
  await serverWait;
  dispatch(deviceCheckApplied(deviceCheck));
  return {};
};

/**
 * A thunk that opens a fill for a typed `shortCode`, which only the server can check, unless
 * `isCancelled()` by the time of its answer. It resolves to `{error}`.
 */
export const startTypedFill = (shortCode, isCancelled) => async (dispatch) => {
  const { error: storageError } = await dispatch(loadRecords());
  if (storageError) {
    return { error: storageError };
  }
  const fill = dispatch(createFill(shortCode));
  dispatch(typedLookupStarted(fill.id));
  const { pass, refusal, error } = await dispatch(lookUpPass({ id: fill.id, passCode: shortCode }));
  if (pass && !isCancelled()) {
    dispatch(fillStarted({ ...fill, status: 'online', pass }));
  } else {
    dispatch(cancelReservation(fill.id));
  }
  return { error: refusal ?? error };
};

/** A thunk that returns to the scanner, and frees the pass unless the fill was recorded. */
export const closeFill = () => (dispatch, getState) => {
  const fill = selectActiveFill(getState());
  dispatch(fillClosed());
  if (fill && !selectRecord(getState(), fill.id)) {
    dispatch(cancelReservation(fill.id));
  }
};

/** A thunk for the launch. It keeps only a fill whose litres may be dispensed but not recorded. */
export const closeFinishedFill = () => (dispatch, getState) => {
  selectTypedLookupIds(getState()).forEach((id) => dispatch(cancelReservation(id)));
  const fill = selectActiveFill(getState());
  if (fill && (!mayHaveDispensed(fill) || selectRecord(getState(), fill.id))) {
    dispatch(closeFill());
  }
};
