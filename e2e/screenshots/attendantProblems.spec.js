import {
  API_URL,
  captureWhenVisible,
  clickButton,
  editResponses,
  goOffline,
  scanQrCode,
  test,
} from '../support';
import { createCustomer, openScanner, showPassCode, submitRedemption } from '../support/attendant';

const PAST_TIME = '2020-01-01T00:00:00Z';
const SERVER_WAIT_MS = 2_000;

/** Overrides `fields` in every fill that the server reports. */
function editRedemptions(page, fields) {
  return editResponses(page, /\/(redemptions\/sync|attendant\/redemptions)/, (body) => ({
    ...body,
    results: body.results.map((result) => ({ ...result, ...fields })),
  }));
}

function disableTimeouts(page, disabledDelayMs) {
  return page.evaluate((disabledMs) => {
    const startTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs === disabledMs ? 0 : startTimeout(callback, delayMs, ...args);
  }, disabledDelayMs);
}

test('the form while checking, and after its reservation', async ({ openSignedInApp }) => {
  const { page } = await openScanner(openSignedInApp);
  await disableTimeouts(page, SERVER_WAIT_MS);
  await page.route(`${API_URL}/redemptions/lookup`, () => {}, { times: 1 });
  await scanQrCode(page, await showPassCode(await createCustomer()));
  await captureWhenVisible(page, 'Checking the pass…', 'record-checking');

  await page.reload();
  await editResponses(page, `${API_URL}/redemptions/lookup`, (lookup) => ({
    ...lookup,
    reservedUntil: PAST_TIME,
  }));
  await scanQrCode(page, await showPassCode(await createCustomer()));
  await captureWhenVisible(page, /over 15 minutes ago/, 'record-lapsed');
});

test('a held payment and a refused change', async ({ openSignedInApp }) => {
  const { page } = await openScanner(openSignedInApp);
  await editRedemptions(page, { changeRefusal: 'insufficient_litres' });
  await submitRedemption(page, await showPassCode(await createCustomer()), '8');
  await captureWhenVisible(page, /Your change was refused/, 'result-change-refused');
  await clickButton(page, 'Next customer');

  await editRedemptions(page, {
    status: 'rejected_conflict',
    conflictReason: 'litres_unavailable',
    resolution: 'charged',
    payableLitres: '5.0',
    heldLitres: '10.0',
  });
  await submitRedemption(page, await showPassCode(await createCustomer()), '15');
  await captureWhenVisible(page, /Payment for 10\sL waits/, 'result-held');
});

test("the attendant's code, failed and expired", async ({ openSignedInApp }) => {
  const { page } = await openScanner(openSignedInApp);
  const url = `${API_URL}/attendant/pump-codes`;
  await page.route(url, async (route) =>
    route.fulfill({ response: await route.fetch(), status: 500, json: { code: 'server_error' } }),
  );
  await clickButton(page, 'Show my code');
  await captureWhenVisible(page, 'No code yet', 'pump-code-failed');

  await editResponses(page, url, (pumpCode) => ({ ...pumpCode, expiresAt: PAST_TIME }));
  await clickButton(page, 'Show a new code');
  await captureWhenVisible(page, 'This code has expired', 'pump-code-expired');
});

test('a removed attendant', async ({ openSignedInApp }) => {
  const { page } = await openScanner(openSignedInApp);
  await editResponses(page, `${API_URL}/me`, (user) => ({
    ...user,
    stationId: null,
    stationName: null,
  }));
  await page.reload();
  await captureWhenVisible(page, /no longer linked to your station/, 'link-removed');
});

test('signing out offline with a waiting fill', async ({ openSignedInApp }) => {
  const { page } = await openScanner(openSignedInApp);
  await goOffline(page);
  await submitRedemption(page, await showPassCode(await createCustomer()), '8');
  await clickButton(page, 'Next customer');
  await clickButton(page, 'Station menu');
  await clickButton(page, 'Switch to my passes');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, 'Sign out');
  await captureWhenVisible(page, /Nobody can sign in/, 'sign-out-offline');
});

test("the limits of a large pass, and the owner's denied camera", async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({
    passes: [{ grade: 'diesel', litres: 500 }],
    setUpDevice: ({ camera }) => camera.denyPermission(),
  });
  await clickButton(page, 'Fill up');
  await clickButton(page, 'Set a limit');
  await captureWhenVisible(page, 'Limit this fill', 'owner-limits');
  await page.getByRole('radio', { name: 'Up to 25 L' }).click();
  await captureWhenVisible(page, /Live code/, 'owner-code-limited');
  await clickButton(page, 'Scan a code');
  await captureWhenVisible(page, 'The camera is off', 'owner-camera-denied');
});
