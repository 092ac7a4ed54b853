import { API_URL, captureScreen, controlDevice, expect, goOffline, test } from '../support';

const STATIONS_URL = `${API_URL}/stations/changes*`;

const openTab = (page) => page.getByRole('tab', { name: 'Stations' }).click();

async function openStations(page) {
  await openTab(page);
  await expect(page.getByTestId('station-name').first()).toBeVisible();
}

test('stations', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await openStations(page);
  await captureScreen(page, 'nearby');

  await page.getByRole('button', { name: 'Map marker: Msasa Truck Stop' }).click();
  await captureScreen(page, 'selected');

  await page.getByTestId('station-name').first().click();
  await captureScreen(page, 'page');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('textbox').fill('Lusaka');
  await captureScreen(page, 'no-match');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByTestId('station-name').first()).toBeVisible();
  await goOffline(page);
  await controlDevice(page, ({ map }) => map.fail());
  await captureScreen(page, 'offline-without-map');
});

test('location denied', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({
    setUpDevice: ({ location }) => location.denyPermission(),
  });
  await openStations(page);
  await captureScreen(page, 'location-denied');
});

test('loading and error', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  const pendingRoutes = [];
  await page.route(STATIONS_URL, (route) => pendingRoutes.push(route));
  await openTab(page);
  await captureScreen(page, 'loading');

  await pendingRoutes[0].fulfill({ status: 500, json: { code: 'server_error' } });
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'error');
});

test('before sign-in', async ({ openApp }) => {
  const page = await openApp({ path: '/stations' });
  await expect(page.getByTestId('station-name').first()).toBeVisible();
  await captureScreen(page, 'public');
});
