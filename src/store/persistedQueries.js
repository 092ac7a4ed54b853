import { api } from '../services/api';
import { connectionLost } from '../state/connectivitySlice';
import { selectIsSignedIn, selectUserId, signedOut } from '../state/sessionSlice';
import { createVersionedStorage } from '../utils/versionedStorage';
import { persistedQueries } from './registry';

// Android's AsyncStorage cannot read an entry above 2 MB, and holds 6 MB in total.
const MAX_ENTRY_LENGTH = 1_500_000;

const entries = persistedQueries.map(({ endpoint, version, isStoredArg = () => true }) => ({
  endpointName: endpoint.name,
  isStoredArg,
  storage: createVersionedStorage(`cache.${endpoint.name}`, version),
}));

function selectLatestResult(state, { endpointName, isStoredArg }) {
  return Object.values(state.api.queries)
    .filter((query) => query.endpointName === endpointName && query.data !== undefined)
    .filter((query) => isStoredArg(query.originalArgs))
    .sort((first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)[0];
}

function createSaveListener(entry) {
  return {
    predicate(_action, state, previousState) {
      if (state.api.queries === previousState.api.queries || !selectIsSignedIn(state)) {
        return false;
      }
      const result = selectLatestResult(state, entry);
      const previousResult = selectLatestResult(previousState, entry);
      return result !== undefined && result.data !== previousResult?.data;
    },
    effect(_action, { getState }) {
      const { originalArgs, data } = selectLatestResult(getState(), entry);
      const record = { userId: selectUserId(getState()), arg: originalArgs, value: data };
      const isTooLarge = JSON.stringify(record).length > MAX_ENTRY_LENGTH;
      return isTooLarge ? entry.storage.remove() : entry.storage.save(record);
    },
  };
}

/** A thunk that puts the signed-in user's stored results into the query cache, where it has none. */
export const restorePersistedQueries = () => async (dispatch, getState) => {
  const isMissing = (entry) => !selectLatestResult(getState(), entry);
  const loadedEntries = await Promise.all(
    entries.filter(isMissing).map(async (entry) => ({
      ...entry,
      record: await entry.storage.load().catch(() => undefined),
    })),
  );
  const userId = selectUserId(getState());
  const results = loadedEntries
    .filter((entry) => entry.record && entry.record.userId === userId && isMissing(entry))
    .map(({ endpointName, record: { arg, value } }) => ({ endpointName, arg, value }));
  dispatch(api.util.upsertQueryEntries(results));
};

export const persistedQueryListeners = [
  ...entries.map(createSaveListener),
  {
    // Invalidating a tag drops each result that no screen is showing.
    actionCreator: connectionLost,
    effect: (_action, { dispatch }) => dispatch(restorePersistedQueries()),
  },
  {
    actionCreator: signedOut,
    effect: () => Promise.all(entries.map(({ storage }) => storage.remove())),
  },
];
