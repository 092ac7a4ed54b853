import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildStation } from '../../../dev/api/stationsHandlers';
import { createFakeDevice } from '../../../dev/device';
import { renderApp, setAppState, setIsOnline } from '../../../dev/testing/renderApp';

const STATIONS = [
  buildStation({ name: 'Msasa Truck Stop', distanceKm: 0.8, grades: ['diesel'] }),
  buildStation({ name: 'Belgravia Fuels', lat: -17.9, grades: ['blend'], hours: '10:00-22:00' }),
];
const NEAREST_FIRST = ['Msasa Truck Stop', 'Belgravia Fuels'];
const BY_NAME = ['Belgravia Fuels', 'Msasa Truck Stop'];

const listNames = () => screen.queryAllByTestId('station-name').map(({ props }) => props.children);
const waitForNames = (names) => waitFor(() => expect(listNames()).toEqual(names));

async function openStations(setUpDevice) {
  const device = createFakeDevice();
  setUpDevice?.(device);
  const app = await renderApp({ device, data: { stations: STATIONS }, route: ['Stations'] });
  await screen.findByText('Msasa Truck Stop');
  return app;
}

async function returnToAppAt(device, position) {
  await setAppState('background');
  device.location.position = position;
  await setAppState('active');
}

test('a card shows the distance and opening state', async () => {
  await openStations();

  expect(listNames()).toEqual(NEAREST_FIRST);
  expect(screen.getByText('0.8 km · King George Rd, Harare')).toBeOnTheScreen();
  expect(screen.getByText('Closed until 10:00')).toBeOnTheScreen();
});

test('the grade filter keeps stations with that grade in stock', async () => {
  const { user } = await openStations();

  await user.press(screen.getByRole('radio', { name: 'Blend' }));

  await waitForNames(['Belgravia Fuels']);
});

test('Open now hides the closed stations', async () => {
  const { user } = await openStations();

  await user.press(screen.getByRole('switch', { name: 'Open now' }));

  await waitForNames(['Msasa Truck Stop']);
});

test('a station’s page shows its brand, hours and the age of its stock', async () => {
  const { user } = await openStations();

  await user.press(screen.getByText('Belgravia Fuels'));

  expect(await screen.findByText('Mwenje · 3.5 km away')).toBeOnTheScreen();
  expect(screen.getByText('10:00 to 22:00')).toBeOnTheScreen();
  expect(screen.getByText('Stock updated: Today, 08:41')).toBeOnTheScreen();
});

test('a station’s page calls its number', async () => {
  const { user, device } = await openStations();
  await user.press(screen.getByText('Belgravia Fuels'));

  await user.press(await screen.findByText('Call the station'));

  expect(device.system.openedUrls).toEqual(['tel:+263242000001']);
});

test('stations and prices show before sign-in', async () => {
  await renderApp({ isSignedIn: false, data: { stations: STATIONS }, route: ['PublicStations'] });

  expect(await screen.findByText('Msasa Truck Stop')).toBeOnTheScreen();
  expect(await screen.findByText('$1.52')).toBeOnTheScreen();
});

test('a marker brings its station to the top of the list', async () => {
  const { user } = await openStations();

  await user.press(screen.getByRole('button', { name: 'Map marker: Belgravia Fuels, closed' }));

  expect(listNames()[0]).toBe('Belgravia Fuels');
});

test('Directions opens the maps app at the station', async () => {
  const { user, device } = await openStations();

  await user.press(screen.getByRole('button', { name: 'Directions to Belgravia Fuels' }));

  expect(device.system.openedUrls).toEqual([expect.stringContaining('-17.9,31.0379')]);
});

test('Enable location asks again when the phone allows it', async () => {
  const { user, device } = await openStations(({ location }) =>
    location.denyPermission({ canAskAgain: true }),
  );
  device.location.acceptNextPrompt();

  await user.press(screen.getByRole('button', { name: 'Enable location' }));

  await waitForNames(NEAREST_FIRST);
});

test('Enable location opens Settings when the denial is permanent', async () => {
  const { user, device } = await openStations(({ location }) => location.denyPermission());

  await user.press(screen.getByRole('button', { name: 'Enable location' }));

  expect(device.system.settingsOpenCount).toBe(1);
});

test('a permission granted in Settings sorts by distance on return', async () => {
  const { device } = await openStations(({ location }) => location.denyPermission());

  await setAppState('background');
  device.location.grantPermission();
  await setAppState('active');

  await waitForNames(NEAREST_FIRST);
});

test('with location services off, the list is sorted by name and says why', async () => {
  await openStations(({ location }) => Object.assign(location, { position: null }));

  expect(listNames()).toEqual(BY_NAME);
  expect(screen.getByText(/Check that Location is on/)).toBeOnTheScreen();
});

test.each([
  ['a short move', { lat: -17.818, lng: 31.045 }, '2.1 km · King George Rd, Harare'],
  ['a move to another town', { lat: -20.13, lng: 28.63 }, '362 km · King George Rd, Harare'],
])('offline after %s, distances are from the new position', async (_, position, expectedText) => {
  const { device } = await openStations();
  device.location.position = position;

  await setIsOnline(device, false);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('back at the first position, its distances show again', async () => {
  const { device, database } = await openStations();
  const firstPosition = device.location.position;
  database.stations = STATIONS.map((station) => ({ ...station, distanceKm: 2.1 }));
  await returnToAppAt(device, { lat: -17.818, lng: 31.045 });
  await screen.findAllByText(/^2.1 km/);

  await returnToAppAt(device, firstPosition);

  expect(await screen.findByText('0.8 km · King George Rd, Harare')).toBeOnTheScreen();
});

test('the list survives a return to the foreground while offline', async () => {
  const { device } = await openStations();
  await setIsOnline(device, false);

  await setAppState('background');
  await setAppState('active');

  expect(listNames()).toEqual(NEAREST_FIRST);
});

test('clearing a search offline shows every station again', async () => {
  const { device, user } = await openStations();
  fireEvent.changeText(screen.getByLabelText(/Search/), 'Gweru');
  await setIsOnline(device, false);

  await user.press(screen.getByRole('button', { name: 'Clear search' }));

  await waitForNames(NEAREST_FIRST);
});

test('the list works in a build with no map', async () => {
  await openStations(({ map }) => Object.assign(map, { isAvailable: false }));

  expect(listNames()).toEqual(NEAREST_FIRST);
  expect(screen.queryByLabelText(/Map marker/)).not.toBeOnTheScreen();
});

test('the list remains when the map fails', async () => {
  const { device } = await openStations();

  await act(async () => device.map.fail());

  expect(listNames()).toEqual(NEAREST_FIRST);
  expect(screen.queryByLabelText(/Map marker/)).not.toBeOnTheScreen();
});
