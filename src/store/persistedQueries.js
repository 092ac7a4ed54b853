import { selectIsSignedIn, selectUserId, signedOut } from '../features/Auth/sessionSlice';
import { connectionLost } from '../features/Connectivity/connectivitySlice';
import { api } from '../services/api';
import { persistedQueries } from './registry';
import { createVersionedStorage } from './versionedStorage';

// Android's AsyncStorage cannot read an entry above 2 MB, and holds 6 MB in total.
const MAX_ENTRY_LENGTH = 1_500_000;

const entries = persistedQueries.map(({ endpoint, version }) => ({
  endpointName: endpoint.name,
  storage: createVersionedStorage(`cache.${endpoint.name}`, version),
}));

function selectLatestResult(state, endpointName) {
  return Object.values(state.api.queries)
    .filter((query) => query.endpointName === endpointName && query.data !== undefined)
    .sort((first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)[0];
}

function createSaveListener({ endpointName, storage }) {
  return {
    predicate(_action, state, previousState) {
      if (state.api.queries === previousState.api.queries || !selectIsSignedIn(state)) {
        return false;
      }
      const result = selectLatestResult(state, endpointName);
      const previousResult = selectLatestResult(previousState, endpointName);
      return result !== undefined && result.data !== previousResult?.data;
    },
    effect(_action, { getState }) {
      const { originalArgs, data } = selectLatestResult(getState(), endpointName);
      const record = { userId: selectUserId(getState()), arg: originalArgs, value: data };
      const isTooLarge = JSON.stringify(record).length > MAX_ENTRY_LENGTH;
      return isTooLarge ? storage.remove() : storage.save(record);
    },
  };
}

/** A thunk that puts the signed-in user's stored results into the query cache, where it has none. */
export const restorePersistedQueries = () => async (dispatch, getState) => {
  const isMissing = ({ endpointName }) => !selectLatestResult(getState(), endpointName);
  const records = await Promise.all(
    entries.filter(isMissing).map(async ({ endpointName, storage }) => ({
      endpointName,
      ...(await storage.load().catch(() => undefined)),
    })),
  );
  const userId = selectUserId(getState());
  const ownRecords = records.filter((record) => record.userId === userId);
  dispatch(api.util.upsertQueryEntries(ownRecords.filter(isMissing)));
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
