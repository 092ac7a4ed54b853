import { attendantApi } from '../../services/Attendant/attendantApi';
import { selectUserId } from '../../state/sessionSlice';
import { readDeviceTime } from './deviceTime';
import { selectOwnRecords } from './redemptionLogSlice';
import {
  getShiftEnd,
  isShiftOpen,
  selectOwnShifts,
  shiftClosed,
  shiftOpened,
  shiftsSynced,
} from './shiftsSlice';

// The most that the server takes in one request.
const MAX_SENT_COUNT = 100;

/** A thunk that opens a shift at the station, unless one is open there at `openedAt`. */
export const openShift =
  ({ stationId, openedAt }) =>
  (dispatch, getState, { device }) => {
    const time = openedAt ?? dispatch(readDeviceTime());
    const [latestShift] = selectOwnShifts(getState());
    if (latestShift?.stationId === stationId && isShiftOpen(latestShift, time)) {
      return;
    }
    const id = device.system.createUuid();
    const attendantId = selectUserId(getState());
    dispatch(shiftOpened({ id, attendantId, stationId, openedAt: time }));
  };

export const closeShift = (id) => (dispatch) =>
  dispatch(shiftClosed({ id, closedAt: dispatch(readDeviceTime()) }));

const toRequestItem = ({ id, stationId, openedAt, closedAt }) => ({
  id,
  stationId,
  openedAt: new Date(openedAt).toISOString(),
  closedAt: closedAt && new Date(closedAt).toISOString(),
});

const toShift = ({ id, stationId, openedAt, closedAt }) => ({
  id,
  stationId,
  openedAt: Date.parse(openedAt),
  closedAt: closedAt && Date.parse(closedAt),
});

const containsTime = (shift, time) => shift.openedAt <= time && time < getShiftEnd(shift);

/** If another phone had closed `localShift`, its later fills here get a shift of their own. */
const continueShift =
  (localShift, serverShifts) =>
  (dispatch, getState, { device }) => {
    const now = dispatch(readDeviceTime());
    const orphanedTimes = selectOwnRecords(getState())
      .map(({ redeemedAt }) => redeemedAt)
      .filter((time) => time <= now && containsTime(localShift, time))
      .filter((time) => !serverShifts.some((shift) => containsTime(shift, time)));
    if (orphanedTimes.length > 0 && serverShifts.some(({ id }) => id === localShift.id)) {
      const id = device.system.createUuid();
      dispatch(shiftOpened({ ...localShift, id, openedAt: Math.min(...orphanedTimes) }));
    }
  };

/** A thunk that reports this device's shifts and stores the attendant's recent ones. */
export const syncShifts = () => async (dispatch, getState) => {
  const attendantId = selectUserId(getState());
  const shifts = selectOwnShifts(getState());
  const unsyncedShifts = shifts.filter((shift) => !shift.isSynced).slice(0, MAX_SENT_COUNT);
  const body = { shifts: unsyncedShifts.map(toRequestItem) };
  const { data } = await dispatch(
    attendantApi.endpoints.syncShifts.initiate(body, { track: false }),
  );
  // A change during the request has started a later sync, whose response includes it.
  if (data && selectOwnShifts(getState()) === shifts) {
    const serverShifts = data.shifts.map(toShift);
    dispatch(shiftsSynced({ attendantId, shifts: serverShifts }));
    shifts.forEach((shift) => dispatch(continueShift(shift, serverShifts)));
  }
};
