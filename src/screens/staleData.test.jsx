import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildActivityEntry } from '../../dev/api/activityHandlers';
import { buildPass, getTimeAfter, HOUR_MS } from '../../dev/api/fixtures';
import { buildDriverDetail } from '../../dev/api/fleetsHandlers';
import { respondWithError } from '../../dev/api/responses';
import { buildStation } from '../../dev/api/stationsHandlers';
import { buildTransfer, CLAIM_TOKEN } from '../../dev/api/transfersHandlers';
import { findButton } from '../../dev/testing/queries';
import { apiServer, renderApp, setAppState, setIsOnline } from '../../dev/testing/renderApp';

const STALE_WARNING = /We couldn't refresh this/;
const pass = buildPass({ refundableUntil: getTimeAfter(HOUR_MS) });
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
  Split: [{ passId: pass.id }, 'Portions'],
  Merge: [undefined, /Choose two or more/],
  Refund: [{ passId: pass.id }, 'Refund until'],
  Claim: [{ token: CLAIM_TOKEN }, /sent you fuel/],
  BulkSend: [undefined, '0 selected'],
  Driver: [{ recipientId: driverDetail.driver.id }, /No fills yet/],
};

async function openScreen(routeName) {
  const [params, loadedText] = SCREENS[routeName];
  const data = {
    passes: [pass, buildPass(), buildPass({ grade: 'diesel' }), buildPass({ status: 'consumed' })],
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
  ['Split', '/passes/changes'],
  ['Merge', '/passes/changes'],
  ['Refund', '/passes/changes'],
  ['Claim', `/transfers/${CLAIM_TOKEN}`],
  ['Driver', '/drivers/:id/redemptions'],
])('%s warns when the refetch of %s fails', async (routeName, path) => {
  await openScreen(routeName);
  failRequests(path);

  await setAppState('active');

  expect(await screen.findByText(STALE_WARNING)).toBeVisible();
});

describe('a later step warns when the refetch fails', () => {
  async function openAmountStep() {
    const app = await openScreen('Send');
    await app.user.press(await findButton(/Diesel pass/));
    await app.user.press(await screen.findByRole('radio', { name: '5 L' }));
    return app;
  }

  async function openRecipientStep() {
    const app = await openAmountStep();
    await app.user.press(await findButton('Continue'));
    await findButton(new RegExp(driverDetail.driver.name));
    return app;
  }

  async function openReviewStep() {
    const { user } = await openRecipientStep();
    await user.press(await findButton(/Share via WhatsApp/));
    await screen.findByText('You keep');
  }

  async function openLitresStep() {
    const app = await openScreen('BulkSend');
    await app.user.press(await findButton('Select all'));
    await app.user.press(await findButton('Continue with 1'));
    await app.user.press(await screen.findByRole('radio', { name: '10 L' }));
    return app;
  }

  async function openBatchReviewStep() {
    const { user } = await openLitresStep();
    await user.press(await findButton('Review'));
    await screen.findByText('You keep');
  }

  test.each([
    ["Send's amount", '/passes/changes', openAmountStep],
    ["Send's saved people", '/recipients', openRecipientStep],
    ["Send's review", '/passes/changes', openReviewStep],
    ["a batch's litres", '/passes/changes', openLitresStep],
    ["a batch's review", '/passes/changes', openBatchReviewStep],
  ])('%s, for %s', async (_stepName, path, openStep) => {
    await openStep();
    failRequests(path);

    await setAppState('active');

    expect(await screen.findByText(STALE_WARNING)).toBeVisible();
  });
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
