import { waitFor } from '@testing-library/react-native';

import { buildPass, DAY_MS, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { apiServer } from '../../../dev/testing/apiServer';
import { startTestStore } from '../../../dev/testing/startTestStore';
import { passesApi, reloadPasses } from './passesApi';
import { toStoredPassList } from './passList';

const buildPasses = (passCount, overrides) =>
  Array.from({ length: passCount }, () => buildPass(overrides));

/** Downloads `passes`. Returns `refresh()`, which resolves to the passes after a refetch. */
async function loadPasses(passes) {
  apiServer.database.passes = passes;
  const { store } = await startTestStore();
  const subscription = store.dispatch(passesApi.endpoints.getCurrentPasses.initiate());
  await subscription;
  apiServer.requests.length = 0;
  return async () => (await subscription.refetch()).data.passes;
}

const listRequestedPaths = () => apiServer.requests.map(({ path }) => path);

test('a refresh with nothing new is one request for the changes', async () => {
  const refresh = await loadPasses(buildPasses(500));

  expect(await refresh()).toHaveLength(500);
  expect(listRequestedPaths()).toEqual(['/passes/changes']);
});

test('a refresh adds, updates and removes passes', async () => {
  const [filled, consumed, claimed] = buildPasses(3);
  const bought = buildPass({ createdAt: getTimeAfter(HOUR_MS) });
  const refresh = await loadPasses([filled, consumed, claimed]);
  Object.assign(filled, { remainingLitres: '12.0' });
  Object.assign(consumed, { status: 'consumed' });
  apiServer.database.passes = [bought, filled, consumed];

  expect(await refresh()).toEqual([bought, filled]);
});

test('too many changes download the whole list', async () => {
  const refresh = await loadPasses([buildPass()]);
  apiServer.database.passes = buildPasses(150);

  expect(await refresh()).toEqual(apiServer.database.passes);
});

test('old tokens are renewed for the 20 passes that are needed first', async () => {
  const refresh = await loadPasses(buildPasses(50));
  apiServer.database.now += DAY_MS;
  for (const pass of apiServer.database.passes) {
    pass.offlineValidUntil = getTimeAfter(4 * DAY_MS);
  }

  const passes = await refresh();

  const isRenewed = (pass) => pass.offlineValidUntil === getTimeAfter(4 * DAY_MS);
  expect(passes.filter(isRenewed)).toHaveLength(20);
});

test('a reload downloads the whole list although nothing changed', async () => {
  apiServer.database.passes = buildPasses(2);
  const { store } = await startTestStore();
  await store.dispatch(passesApi.endpoints.getCurrentPasses.initiate());

  store.dispatch(reloadPasses());

  await waitFor(() => expect(apiServer.listRequests('GET', '/passes')).toHaveLength(2));
});

test('a restart continues from the stored list', async () => {
  await loadPasses(buildPasses(5000));

  const { store } = await startTestStore();
  const { data } = await store.dispatch(
    passesApi.endpoints.getCurrentPasses.initiate(undefined, { forceRefetch: true }),
  );

  expect(data.passes).toHaveLength(5000);
  expect(listRequestedPaths()).toEqual(['/passes/changes']);
});

test('a long list stores the token of the first pass of each grade', () => {
  const onlyDieselPass = buildPass({ grade: 'diesel', expiresAt: getTimeAfter(400 * DAY_MS) });
  const firstToExpire = buildPass({ expiresAt: getTimeAfter(DAY_MS) });
  const passes = [...buildPasses(300), onlyDieselPass, firstToExpire];

  const storedList = toStoredPassList({ passes, cursor: 'cursor' });

  expect(storedList.passes.slice(-2)).toEqual([onlyDieselPass, firstToExpire]);
  expect(storedList.passes.filter(({ offlineToken }) => offlineToken)).toHaveLength(200);
});
