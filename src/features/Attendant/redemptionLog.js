// The stored log holds the queue and the recently synced redemptions of every attendant who used
// the device. Each change reads, updates and writes it before the store sees the result, so a
// failed read or write never loses or invents a redemption.
import { selectLastContactAt } from '../../state/clockSlice';
import { selectUserId } from '../../state/sessionSlice';
import { createVersionedStorage } from '../../utils/versionedStorage';
import { recordsChanged, selectIsLogLoaded, selectRecords } from './redemptionLogSlice';
import { hasProblem, pruneRecords } from './redemptionRecords';

const VERSION = 1;
// The version is also in the key, so that one format never overwrites the queue of another.
const storage = createVersionedStorage(`redemptionLog.v${VERSION}`, VERSION);

const STORAGE_ERROR = { code: 'device_storage_failed' };

let lastOperation = Promise.resolve();

function runExclusively(operation) {
  lastOperation = lastOperation.then(operation).catch(() => ({ error: STORAGE_ERROR }));
  return lastOperation;
}

/** A thunk that waits for pending changes, and resolves to `{records}` or `{error}`. */
export const loadRecords = () => (dispatch, getState) =>
  runExclusively(async () => {
    if (!selectIsLogLoaded(getState())) {
      dispatch(recordsChanged((await storage.load()) ?? []));
    }
    return { records: selectRecords(getState()) };
  });

/** A thunk that stores `update(records)` and resolves to `{records}` or `{error}`. */
export const updateRecords = (update) => (dispatch, getState) =>
  runExclusively(async () => {
    const updatedRecords = update((await storage.load()) ?? []);
    // The device's own clock could be set forward to erase the totals that caps depend on.
    const records = pruneRecords(updatedRecords, selectLastContactAt(getState()));
    await storage.save(records);
    dispatch(recordsChanged(records));
    return { records };
  });

/** `updateRecords` for a response. Its error says that the server has the request's data. */
export const storeResults = (update) => async (dispatch) => {
  const { error } = await dispatch(updateRecords(update));
  return { error: error && { code: 'result_storage_failed' } };
};

export const updateRecord = (id, update) =>
  updateRecords((records) => records.map((record) => (record.id === id ? update(record) : record)));

export const markProblemsSeen = () => (dispatch, getState) => {
  const userId = selectUserId(getState());
  const markSeen = (record) =>
    record.attendantId === userId && hasProblem(record)
      ? { ...record, isConflictSeen: true }
      : record;
  return dispatch(updateRecords((records) => records.map(markSeen)));
};
