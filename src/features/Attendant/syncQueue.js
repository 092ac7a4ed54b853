import { createAction } from '@reduxjs/toolkit';

import { attendantApi } from '../../services/Attendant/attendantApi';
import { storeResults } from './redemptionLog';
import {
  selectIsSyncing,
  selectSendableQueue,
  syncFinished,
  syncStarted,
} from './redemptionLogSlice';
import { applyResult, toSyncItem } from './redemptionRecords';

// About 35 KB, which a 2G link uploads within the timeout.
const BATCH_SIZE = 50;

export const redemptionQueued = createAction('redemptionLog/redemptionQueued');

const selectNextBatch = (state) => selectSendableQueue(state).slice(0, BATCH_SIZE);

/** A record that was corrected or reversed during the request stays queued, to send the change. */
function applyResults(records, batch, results) {
  return records.map((record) => {
    const index = batch.findIndex(
      ({ id, decilitres, reversedAt }) =>
        id === record.id && decilitres === record.decilitres && reversedAt === record.reversedAt,
    );
    return index === -1 ? record : applyResult(record, results[index]);
  });
}

const syncBatch = (batch) => async (dispatch) => {
  const body = { redemptions: batch.map(toSyncItem) };
  const { data, error } = await dispatch(
    attendantApi.endpoints.syncRedemptions.initiate(body, { track: false }),
  );
  if (error) {
    return { error };
  }
  return dispatch(storeResults((records) => applyResults(records, batch, data.results)));
};

/** A thunk that sends the queue in order, unless a sync is already running. */
export const syncQueue = () => async (dispatch, getState) => {
  let batch = selectNextBatch(getState());
  if (batch.length === 0 || selectIsSyncing(getState())) {
    return;
  }
  dispatch(syncStarted());
  let error;
  while (batch.length > 0 && !error) {
    ({ error } = await dispatch(syncBatch(batch)));
    batch = selectNextBatch(getState());
  }
  dispatch(syncFinished({ error }));
};
