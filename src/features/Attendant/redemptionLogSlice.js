import { createSelector, createSlice } from '@reduxjs/toolkit';

import { selectUserId } from '../../state/sessionSlice';
import { isConflict, isQueued } from './redemptionRecords';

/** The in-memory copy of the stored log, which only redemptionLog.js writes. */
export const redemptionLogSlice = createSlice({
  name: 'redemptionLog',
  initialState: {
    records: [],
    isLoaded: false,
    sendingId: null,
    isSyncing: false,
    syncError: null,
  },
  reducers: {
    recordsChanged(state, { payload: records }) {
      state.records = records;
      state.isLoaded = true;
    },
    sendingStarted(state, { payload: redemptionId }) {
      state.sendingId = redemptionId;
    },
    sendingFinished(state) {
      state.sendingId = null;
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
    selectIsLogLoaded: (state) => state.isLoaded,
    selectSendingId: (state) => state.sendingId,
    selectIsSyncing: (state) => state.isSyncing,
    selectSyncError: (state) => state.syncError,
  },
});

export const { recordsChanged, sendingStarted, sendingFinished, syncStarted, syncFinished } =
  redemptionLogSlice.actions;
export const {
  selectRecords,
  selectIsLogLoaded,
  selectSendingId,
  selectIsSyncing,
  selectSyncError,
} = redemptionLogSlice.selectors;

export const selectOwnRecords = createSelector([selectRecords, selectUserId], (records, userId) =>
  records.filter(({ attendantId }) => attendantId === userId),
);

export const selectOwnQueue = createSelector([selectOwnRecords], (records) =>
  records.filter(isQueued),
);

export const selectOtherQueueLength = (state) =>
  selectRecords(state).filter(isQueued).length - selectOwnQueue(state).length;

export const selectUnseenConflictCount = (state) =>
  selectOwnRecords(state).filter((record) => isConflict(record) && !record.isConflictSeen).length;
