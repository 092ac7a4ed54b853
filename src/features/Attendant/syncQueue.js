import { createAction } from '@reduxjs/toolkit';

import { attendantApi } from '../../services/Attendant/attendantApi';
import { updateRecords } from './redemptionLog';
import {
  selectIsSyncing,
  selectOwnQueue,
  selectSendingId,
  syncFinished,
  syncStarted,
} from './redemptionLogSlice';
import { applyResult, isConflict, isReversed, toSyncItem } from './redemptionRecords';

// Half of the server's limit: about 35 KB, which a 2G link uploads within the timeout.
const BATCH_SIZE = 100;

export const redemptionQueued = createAction('redemptionLog/redemptionQueued');

function selectNextBatch(state) {
  const sendingId = selectSendingId(state);
  const batch = selectOwnQueue(state)
    .filter(({ id }) => id !== sendingId)
    .slice(0, BATCH_SIZE);
  // The server applies reversals after a batch, and a later redemption may need their litres.
  const reversalIndex = batch.findIndex(isReversed);
  return reversalIndex === -1 ? batch : batch.slice(0, reversalIndex + 1);
}

function applyResults(records, batch, results) {
  return records.map((record) => {
    const index = batch.findIndex(({ id }) => id === record.id);
    // A record that was reversed during the request stays queued, to send the reversal.
    const isCurrent = index !== -1 && batch[index].reversedAt === record.reversedAt;
    return isCurrent ? applyResult(record, results[index]) : record;
  });
}

const syncBatch = (batch) => async (dispatch) => {
  const body = { redemptions: batch.map(toSyncItem) };
  const { data, error } = await dispatch(
    attendantApi.endpoints.syncRedemptions.initiate(body, { track: false }),
  );
  if (error) {
    return { error, results: [] };
  }
  const update = await dispatch(
    updateRecords((records) => applyResults(records, batch, data.results)),
  );
  return { error: update.error, results: data.results };
};

/** A thunk that sends the signed-in user's queue in order, unless a sync is already running. */
export const syncQueue = () => async (dispatch, getState) => {
  let batch = selectNextBatch(getState());
  if (batch.length === 0 || selectIsSyncing(getState())) {
    return;
  }
  dispatch(syncStarted());
  let conflictCount = 0;
  let error;
  while (batch.length > 0 && !error) {
    const outcome = await dispatch(syncBatch(batch));
    conflictCount += outcome.results.filter(isConflict).length;
    error = outcome.error;
    batch = selectNextBatch(getState());
  }
  dispatch(syncFinished({ error, conflictCount }));
};
