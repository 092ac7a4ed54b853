import { expect, goOffline, test } from './support';

const denyLocation = ({ location }) => location.denyPermission();

async function openStations(page) {
  await page.getByRole('tab', { name: 'Stations' }).click();
  await expect(page.getByTestId('station-name').first()).toBeVisible();
}

test('acceptance check 11: with location denied, stations are sorted by name under a banner', async ({
  openSignedInApp,
}) => {
  const { page } = await openSignedInApp({ setUpDevice: denyLocation });

  await openStations(page);

  await expect(page.getByRole('button', { name: 'Enable location' })).toBeVisible();
  const names = await page.getByTestId('station-name').allTextContents();
  expect(names.length).toBeGreaterThan(5);
  expect(names).toEqual(names.toSorted((first, second) => first.localeCompare(second)));
});

test('the nearest stations can be searched after an offline start', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await openStations(page);
  await expect(page.getByText('2.9 km · Second St, Harare')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await openStations(page);
  await page.getByRole('textbox', { name: 'Search by name, street or town' }).fill('bulawayo');

  await expect(page.getByTestId('station-name')).toHaveText([
    'Ascot Motors',
    'Belmont Diesel Depot',
  ]);
});
