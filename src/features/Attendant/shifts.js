import { attendantApi } from '../../services/Attendant/attendantApi';
import { selectUserId } from '../../state/sessionSlice';
import { readDeviceTime } from './deviceTime';
import {
  isShiftOpen,
  selectOwnShifts,
  shiftClosed,
  shiftOpened,
  shiftsSynced,
} from './shiftsSlice';

// The most that the server takes in one request.
const MAX_SENT_COUNT = 100;

/** A thunk that opens a shift at the station, unless the attendant has one open there. */
export const openShift =
  ({ stationId, openedAt }) =>
  (dispatch, getState, { device }) => {
    const now = dispatch(readDeviceTime());
    const [latestShift] = selectOwnShifts(getState());
    if (latestShift?.stationId === stationId && isShiftOpen(latestShift, now)) {
      return;
    }
    const id = device.system.createUuid();
    const attendantId = selectUserId(getState());
    dispatch(shiftOpened({ id, attendantId, stationId, openedAt: openedAt ?? now }));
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
    dispatch(shiftsSynced({ attendantId, shifts: data.shifts.map(toShift) }));
  }
};
