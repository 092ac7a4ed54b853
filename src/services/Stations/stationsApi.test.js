import { buildStation } from '../../../dev/api/stationsHandlers';
import { apiServer } from '../../../dev/testing/apiServer';
import { startTestStore } from '../../../dev/testing/startTestStore';
import { stationsApi } from './stationsApi';

const HARARE = { lat: -17.829, lng: 31.052 };
const BULAWAYO = { lat: -20.133, lng: 28.627 };

const { getStationDirectory } = stationsApi.endpoints;

async function loadStations(store, arg) {
  const { data } = await store.dispatch(getStationDirectory.initiate(arg, { forceRefetch: true }));
  return data.stations;
}

async function startWithDirectory() {
  apiServer.database.stations = Array.from({ length: 2000 }, (_, index) =>
    buildStation({ distanceKm: index }),
  );
  const app = await startTestStore();
  await loadStations(app.store, { position: HARARE });
  return app;
}

const listLimits = () => apiServer.listRequests('GET', '/stations').map(({ query }) => query.limit);

test('a second visit downloads only the nearest stations and keeps the rest', async () => {
  const { store } = await startWithDirectory();
  apiServer.database.stations[0].grades = [];

  const stations = await loadStations(store, { position: HARARE });

  expect(listLimits()).toEqual([undefined, '50']);
  expect(stations).toEqual(apiServer.database.stations);
});

test('a nearby station that left the network is dropped', async () => {
  const { store } = await startWithDirectory();
  apiServer.database.stations.shift();

  expect(await loadStations(store, { position: HARARE })).toEqual(apiServer.database.stations);
});

test.each([{ position: BULAWAYO }, { position: HARARE, isForced: true }])(
  '%j downloads the whole network again',
  async (arg) => {
    const { store } = await startWithDirectory();

    await loadStations(store, arg);

    expect(listLimits()).toEqual([undefined, undefined]);
  },
);

test('2,000 stations survive a restart', async () => {
  const { device } = await startWithDirectory();

  const { store } = await startTestStore({ device });

  expect(getStationDirectory.select()(store.getState()).data.stations).toHaveLength(2000);
});
