import { buildStation } from '../../../dev/api/stationsHandlers';
import { apiServer } from '../../../dev/testing/apiServer';
import { startTestStore } from '../../../dev/testing/startTestStore';
import { stationsApi } from './stationsApi';

const HARARE = { lat: -17.829, lng: 31.052 };
const NEAR_HARARE = { lat: -17.83, lng: 31.055 };
const BULAWAYO = { lat: -20.133, lng: 28.627 };

const { getStationDirectory } = stationsApi.endpoints;

async function loadStations(store, position) {
  const request = getStationDirectory.initiate({ position }, { forceRefetch: true });
  return (await store.dispatch(request)).data.stations;
}

async function startWithDirectory() {
  apiServer.database.stations = Array.from({ length: 2000 }, (_, index) =>
    buildStation({ distanceKm: index }),
  );
  const app = await startTestStore();
  await loadStations(app.store, HARARE);
  return app;
}

const getLastChangesQuery = () => apiServer.listRequests('GET', '/stations/changes').at(-1).query;

test.each([HARARE, null])('at %j, a distant station’s new stock is merged', async (position) => {
  const { store } = await startWithDirectory();
  const { database } = apiServer;
  database.stations[1500] = { ...database.stations[1500], grades: [] };
  database.changedStations = [database.stations[1500]];

  expect(await loadStations(store, position)).toEqual(database.stations);
  expect(getLastChangesQuery()).toHaveProperty('since');
});

test('a station that left the network is dropped', async () => {
  const { store } = await startWithDirectory();
  const { database } = apiServer;
  database.removedStationIds = [database.stations.pop().id];

  expect(await loadStations(store, HARARE)).toEqual(database.stations);
});

test('a short move downloads only what changed', async () => {
  const { store } = await startWithDirectory();

  await loadStations(store, NEAR_HARARE);

  expect(getLastChangesQuery()).toHaveProperty('since');
});

test('another town downloads the whole network again', async () => {
  const { store } = await startWithDirectory();

  await loadStations(store, BULAWAYO);

  expect(getLastChangesQuery()).not.toHaveProperty('since');
});

test('2,000 stations survive a restart', async () => {
  const { device } = await startWithDirectory();

  const { store } = await startTestStore({ device });

  expect(getStationDirectory.select()(store.getState()).data.stations).toHaveLength(2000);
});
