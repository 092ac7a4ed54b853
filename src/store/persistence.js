// Keeps the slices and query results that registry.js lists in AsyncStorage.
import { api } from '../services/api';
import { connectionLost } from '../state/connectivitySlice';
import { selectIsSignedIn, selectUserId, signedOut } from '../state/sessionSlice';
import { createVersionedStorage } from '../utils/versionedStorage';
import { persistedQueries, persistedSlices } from './registry';

const storedSlices = persistedSlices.map(({ slice, version, migrations }) => ({
  slice,
  storage: createVersionedStorage(`state.${slice.name}`, version, migrations),
}));

const storedQueries = persistedQueries.map((query) => ({
  isStoredArg: () => true,
  toStoredValue: (data) => data,
  storage: createVersionedStorage(`cache.${query.endpoint.name}`, query.version, query.migrations),
  ...query,
}));

// An unreadable entry must not prevent the app from starting.
const loadValue = (storage) => storage.load().catch(() => undefined);

/** Returns the preloaded state of every persisted slice, by slice name. */
export async function loadPersistedSlices() {
  const state = {};
  for (const { slice, storage } of storedSlices) {
    state[slice.name] = { ...slice.getInitialState(), ...(await loadValue(storage)) };
  }
  return state;
}

/** The `{arg, data}` of the query's newest cache entry that has data, or undefined. */
function selectResult(state, { endpoint, isStoredArg }) {
  return api.util
    .selectCachedArgsForQuery(state, endpoint.name)
    .filter(isStoredArg)
    .map((arg) => ({ arg, data: endpoint.select(arg)(state).data }))
    .findLast(({ data }) => data !== undefined);
}

/** Returns the cache entry that it added, or null. */
async function restoreQuery({ dispatch, getState }, query) {
  const record = await loadValue(query.storage);
  if (record?.userId !== selectUserId(getState()) || selectResult(getState(), query)) {
    return null;
  }
  const entry = { endpointName: query.endpoint.name, arg: record.arg, value: record.value };
  dispatch(api.util.upsertQueryEntries([entry]));
  return entry;
}

/** Restoring clears the query's error. The refetch replaces the result, or marks it as stale. */
async function restoreAfterServerError(storeApi, query) {
  const entry = await restoreQuery(storeApi, query);
  if (entry) {
    storeApi.dispatch(query.endpoint.initiate(entry.arg, { forceRefetch: true, subscribe: false }));
  }
}

/** Puts the signed-in user's stored results into the query cache, where it has none. */
export function restorePersistedQueries(storeApi) {
  return Promise.all(storedQueries.map((query) => restoreQuery(storeApi, query)));
}

function saveResult({ storage, toStoredValue }, { arg, data }, userId) {
  return storage.save({ userId, arg, value: toStoredValue(data) });
}

function saveChangedQueries(_action, { getOriginalState, getState }) {
  const [previousState, state] = [getOriginalState(), getState()];
  const writes = storedQueries.map((query) => {
    const result = selectResult(state, query);
    const hasChanged = result && result.data !== selectResult(previousState, query)?.data;
    return hasChanged && saveResult(query, result, selectUserId(state));
  });
  return Promise.all(writes);
}

export const persistenceListeners = [
  ...storedSlices.map(({ slice, storage }) => ({
    predicate: (_action, state, previousState) => state[slice.name] !== previousState[slice.name],
    effect: (_action, { getState }) => storage.save(getState()[slice.name]),
  })),
  {
    predicate: (_action, state, previousState) =>
      selectIsSignedIn(state) && state[api.reducerPath] !== previousState[api.reducerPath],
    effect: saveChangedQueries,
  },
  // Invalidating a tag drops each result that no screen is showing, so a failure restores it.
  {
    actionCreator: connectionLost,
    effect: (_action, storeApi) => restorePersistedQueries(storeApi),
  },
  ...storedQueries.map((query) => ({
    predicate: (action) => query.endpoint.matchRejected(action) && action.payload?.status >= 500,
    effect: (_action, storeApi) => restoreAfterServerError(storeApi, query),
  })),
  {
    actionCreator: signedOut,
    effect: () => Promise.all(storedQueries.map(({ storage }) => storage.remove())),
  },
];
