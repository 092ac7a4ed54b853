import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildActivityEntry } from '../../dev/api/activityHandlers';
import { buildPass } from '../../dev/api/fixtures';
import { buildDriverDetail } from '../../dev/api/fleetsHandlers';
import { respondWithError } from '../../dev/api/responses';
import { buildStation } from '../../dev/api/stationsHandlers';
import { buildTransfer, CLAIM_TOKEN } from '../../dev/api/transfersHandlers';
import { findButton } from '../../dev/testing/queries';
import { apiServer, renderApp, setAppState, setIsOnline } from '../../dev/testing/renderApp';

const STALE_WARNING = /We couldn't refresh this/;
const pass = buildPass();
const entry = buildActivityEntry();
const driverDetail = buildDriverDetail();
const station = buildStation();

// For each screen: its route's params, and a text that shows once its data has loaded.
const SCREENS = {
  Passes: [undefined, 'Your passes'],
  PassDetail: [{ passId: pass.id }, 'History'],
  PassCode: [{ passId: pass.id }, 'Fill up: Unleaded'],
  PastPasses: [undefined, 'Used up'],
  Activity: [undefined, 'Spent'],
  Receipt: [{ activityId: entry.id }, 'Share receipt'],
  Savings: [undefined, 'Buy fuel'],
  Send: [undefined, /Which pass/],
  Claim: [{ token: CLAIM_TOKEN }, /sent you fuel/],
  BulkSend: [undefined, '0 selected'],
  Driver: [{ recipientId: driverDetail.driver.id }, /No fills yet/],
};

async function openScreen(routeName) {
  const [params, loadedText] = SCREENS[routeName];
  const data = {
    passes: [pass, buildPass({ grade: 'diesel' }), buildPass({ status: 'consumed' })],
    activity: [entry],
    transfers: [buildTransfer()],
    recipients: [driverDetail.driver],
    driverDetails: [driverDetail],
  };
  const app = await renderApp({ data, route: [routeName, params] });
  await screen.findByText(loadedText);
  return app;
}

const failRequests = (path) =>
  apiServer.override('GET', path, () => respondWithError(500, 'server_error'));

test.each([
  ['Passes', '/me'],
  ['Passes', '/fleet'],
  ['PassDetail', '/passes/changes'],
  ['PassDetail', '/passes/:passId/movements'],
  ['PassCode', '/passes/changes'],
  ['PastPasses', '/passes'],
  ['Activity', '/activity/totals'],
  ['Receipt', '/activity/:entryId'],
  ['Savings', '/me'],
  ['Send', '/passes/changes'],
  ['Claim', `/transfers/${CLAIM_TOKEN}`],
  ['Driver', '/drivers/:id/redemptions'],
])('%s warns when the refetch of %s fails', async (routeName, path) => {
  await openScreen(routeName);
  failRequests(path);

  await setAppState('active');

  expect(await screen.findByText(STALE_WARNING)).toBeVisible();
});

test.each(['PastPasses', 'Receipt', 'Savings', 'Send', 'Claim', 'BulkSend'])(
  '%s warns while offline',
  async (routeName) => {
    const { device } = await openScreen(routeName);

    await setIsOnline(device, false);

    expect(await screen.findByText(/This may be out of date/)).toBeVisible();
  },
);

test("a station's page warns when the refetch of the prices fails", async () => {
  const { user } = await renderApp({ data: { stations: [station] }, route: ['Stations'] });
  await user.press(await findButton(new RegExp(`^${station.name}`)));
  await screen.findAllByText(/\$1\.60/);
  failRequests('/prices');

  await setAppState('active');

  expect(await screen.findByText(STALE_WARNING)).toBeVisible();
});

test('a screen warns when only its own route gets no response', async () => {
  await openScreen('Activity');
  apiServer.override('GET', '/activity', () => HttpResponse.error());

  await setAppState('active');

  expect(await screen.findByText(STALE_WARNING)).toBeVisible();
});
