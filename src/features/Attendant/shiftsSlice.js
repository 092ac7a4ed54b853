import { createSelector, createSlice } from '@reduxjs/toolkit';

import { DAY_MS } from '../../constants/durations';
import { selectUserId } from '../../state/sessionSlice';

/**
 * Times are epoch milliseconds on the server's clock.
 * @typedef {object} Shift
 * @property {string} id
 * @property {string} attendantId
 * @property {string} stationId
 * @property {number} openedAt
 * @property {number | null} closedAt
 * @property {boolean} isSynced
 */

// The server also ends a shift that nobody closes after this long.
const MAX_SHIFT_DURATION_MS = DAY_MS;

export const getShiftEnd = ({ openedAt, closedAt }) => closedAt ?? openedAt + MAX_SHIFT_DURATION_MS;

export const isShiftOpen = (shift, now) => shift.closedAt === null && now < getShiftEnd(shift);

/** The shifts of every attendant who used the device. They survive sign-out, like the queue. */
export const shiftsSlice = createSlice({
  name: 'shifts',
  initialState: { /** @type {Shift[]} */ shifts: [] },
  reducers: {
    shiftOpened(state, { payload }) {
      state.shifts.push({ closedAt: null, ...payload, isSynced: false });
    },
    shiftClosed(state, { payload: { id, closedAt } }) {
      const shift = state.shifts.find((candidate) => candidate.id === id);
      Object.assign(shift, { closedAt, isSynced: false });
    },
    /** The server's `shifts` replace the attendant's. Of other attendants, only unsynced ones stay. */
    shiftsSynced(state, { payload: { attendantId, shifts } }) {
      state.shifts = [
        ...state.shifts.filter((shift) => shift.attendantId !== attendantId && !shift.isSynced),
        ...shifts.map((shift) => ({ ...shift, attendantId, isSynced: true })),
      ];
    },
  },
});

export const { shiftOpened, shiftClosed, shiftsSynced } = shiftsSlice.actions;

/** The signed-in attendant's shifts, newest first. */
export const selectOwnShifts = createSelector(
  [(state) => state.shifts.shifts, selectUserId],
  (shifts, userId) =>
    shifts
      .filter(({ attendantId }) => attendantId === userId)
      .sort((first, second) => second.openedAt - first.openedAt),
);
