import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { buildPass, buildUser } from '../../dev/api/fixtures';
import { respondWithError } from '../../dev/api/responses';
import { apiServer } from '../../dev/testing/apiServer';
import { startTestStore } from '../../dev/testing/startTestStore';
import { loadSession } from '../features/Auth/sessionStorage';
import { signOut } from '../features/Auth/signOut';
import { appearanceChanged, selectAppearance } from '../features/Preferences/preferencesSlice';
import { api } from '../services/api';
import { passesApi } from '../services/Passes/passesApi';
import { createVersionedStorage } from '../utils/versionedStorage';

const { getCurrentPasses } = passesApi.endpoints;

async function cachePasses(passCount) {
  apiServer.database.passes = Array.from({ length: passCount }, () => buildPass());
  const app = await startTestStore();
  await app.store.dispatch(getCurrentPasses.initiate());
  return app;
}

async function readPassesAfterRestart() {
  const { store } = await startTestStore();
  return getCurrentPasses.select()(store.getState()).data?.passes;
}

async function failRefetchOfDroppedPasses() {
  await cachePasses(1);
  const { store } = await startTestStore();
  store.dispatch(api.util.invalidateTags(['Pass']));
  apiServer.override('GET', '/passes/changes', () => respondWithError(500, 'server_error'));
  await store.dispatch(getCurrentPasses.initiate());
  return store;
}

describe('persisted queries', () => {
  test('restore every page of passes', async () => {
    await cachePasses(150);

    expect(await readPassesAfterRestart()).toEqual(apiServer.database.passes);
  });

  test('return to the cache offline after an invalidation dropped them', async () => {
    await cachePasses(1);
    const { store, device } = await startTestStore();
    store.dispatch(api.util.invalidateTags(['Pass']));

    device.network.setIsConnected(false);

    await waitFor(() =>
      expect(getCurrentPasses.select()(store.getState()).data?.passes).toHaveLength(1),
    );
  });

  test('return to the cache after a server error', async () => {
    const store = await failRefetchOfDroppedPasses();

    await waitFor(() =>
      expect(getCurrentPasses.select()(store.getState()).data?.passes).toHaveLength(1),
    );
  });

  test('keep the server error that marks the restored result as stale', async () => {
    const store = await failRefetchOfDroppedPasses();

    await waitFor(() =>
      expect(getCurrentPasses.select()(store.getState())).toMatchObject({
        data: expect.anything(),
        isError: true,
      }),
    );
  });

  test('are not restored for another user', async () => {
    await cachePasses(1);

    apiServer.database.user = buildUser();

    expect(await readPassesAfterRestart()).toBeUndefined();
  });

  test('do not prevent a start when an entry is corrupt', async () => {
    await AsyncStorage.setItem('cache.getCurrentPasses', '{"version":');

    expect(await readPassesAfterRestart()).toBeUndefined();
  });
});

test('a stored value of an earlier version is migrated', async () => {
  await createVersionedStorage('litres', 1).save(12);

  const storage = createVersionedStorage('litres', 2, { 1: (litres) => litres * 10 });

  expect(await storage.load()).toBe(120);
});

describe('signing out', () => {
  test('erases the token and the cached passes while offline', async () => {
    const { store, device } = await cachePasses(1);
    apiServer.isReachable = false;

    await store.dispatch(signOut());

    expect(await loadSession(device.secureStore)).toMatchObject({ token: null });
    expect(await readPassesAfterRestart()).toBeUndefined();
  });

  test('revokes the session on the server', async () => {
    const { store } = await startTestStore();

    await store.dispatch(signOut());

    const [request] = apiServer.listRequests('POST', '/auth/sign-out');
    expect(request.headers.authorization).toBe('Bearer session-token');
  });

  test('keeps unrelated storage', async () => {
    const { store } = await startTestStore();
    const storage = createVersionedStorage('unrelated', 1);
    await storage.save(['value']);

    await store.dispatch(signOut());

    expect(await storage.load()).toEqual(['value']);
  });
});

test('a preference survives a restart', async () => {
  const { store } = await startTestStore();
  store.dispatch(appearanceChanged('dark'));

  const { store: restartedStore } = await startTestStore();

  expect(selectAppearance(restartedStore.getState())).toBe('dark');
});

test('a value stored under another version is ignored', async () => {
  await createVersionedStorage('example', 1).save('value');

  expect(await createVersionedStorage('example', 2).load()).toBeUndefined();
});
