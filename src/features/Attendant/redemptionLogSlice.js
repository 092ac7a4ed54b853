import { createSelector, createSlice } from '@reduxjs/toolkit';

import { selectUserId } from '../../state/sessionSlice';
import { selectStationId } from './attendantSlice';
import { hasProblem, isQueued } from './redemptionRecords';

/** The in-memory copy of the stored log, which only redemptionLog.js writes. */
export const redemptionLogSlice = createSlice({
  name: 'redemptionLog',
  initialState: { records: [], isLoaded: false, isSyncing: false, syncError: null },
  reducers: {
    recordsChanged(state, { payload: records }) {
      state.records = records;
      state.isLoaded = true;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncFinished(state, { payload: { error = null } }) {
      state.isSyncing = false;
      state.syncError = error;
    },
  },
  selectors: {
    selectRecords: (state) => state.records,
    selectRecord: (state, id) => state.records.find((record) => record.id === id),
    selectIsLogLoaded: (state) => state.isLoaded,
    selectIsSyncing: (state) => state.isSyncing,
    selectSyncError: (state) => state.syncError,
  },
});

export const { recordsChanged, syncStarted, syncFinished } = redemptionLogSlice.actions;
export const { selectRecords, selectRecord, selectIsLogLoaded, selectIsSyncing, selectSyncError } =
  redemptionLogSlice.selectors;

export const selectOwnRecords = createSelector([selectRecords, selectUserId], (records, userId) =>
  records.filter(({ attendantId }) => attendantId === userId),
);

/** The user's queued fills and those of colleagues at the same station, oldest first. */
export const selectSendableQueue = createSelector(
  [selectRecords, selectUserId, selectStationId],
  (records, userId, stationId) =>
    records
      .filter(isQueued)
      .filter((record) => record.attendantId === userId || record.stationId === stationId)
      .sort((first, second) => first.redeemedAt - second.redeemedAt),
);

/** The number of queued fills that only an attendant of another station can send. */
export const selectUnsendableCount = (state) =>
  selectRecords(state).filter(isQueued).length - selectSendableQueue(state).length;

export const selectUnseenProblemCount = (state) =>
  selectOwnRecords(state).filter((record) => hasProblem(record) && !record.isConflictSeen).length;
