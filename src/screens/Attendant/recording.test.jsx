import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildRedemption } from '../../../dev/api/fixtures';
import { respondWithError } from '../../../dev/api/responses';
import { buildStationData, PASS_CODE } from '../../../dev/testing/attendant';
import {
  confirmEightLitres,
  openScanner,
  pressButton,
  pressKeys,
  scanFrames,
} from '../../../dev/testing/attendantScreens';
import { holdNextLookup } from '../../../dev/testing/attendantStore';
import { apiServer, restartApp, setIsOnline } from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

async function openForm(pass) {
  const app = await openScanner({ data: buildStationData({ pass }) });
  await scanFrames(app.device, PASS_CODE);
  await screen.findByText('Valid pass');
  return app;
}

test('the form opens before the server answers, and cannot be confirmed yet', async () => {
  const { device } = await openScanner();
  const releaseLookup = holdNextLookup();

  await scanFrames(device, PASS_CODE);
  await screen.findByText('Checking the pass…');
  fireEvent.press(screen.getByRole('button', { name: '8' }));

  expect(screen.getByText('Checking the pass…')).toBeVisible();
  expect(screen.queryByText('Valid pass')).toBeNull();
  expect(screen.getByRole('button', { name: 'Confirm 8 L' })).toBeDisabled();
  await act(async () => releaseLookup());
  await screen.findByText('20 L available');
});

test('the result shows before the server answers the sync', async () => {
  const { device } = await openScanner();
  apiServer.override('POST', '/redemptions/sync', () => new Promise(() => {}));

  await confirmEightLitres(device);

  expect(await screen.findByText('Fill saved')).toBeVisible();
});

test("the result shows the receipt's reference", async () => {
  const { device, database } = await openScanner();

  await confirmEightLitres(device);

  await screen.findByText('Fill recorded');
  const { id } = database.shiftRedemptions[0];
  expect(screen.getByText(`ZD-${id.slice(0, 8).toUpperCase()}`)).toBeVisible();
});

test("the pump's 12.87 is shown and confirmed as 12.9", async () => {
  await openForm();

  await pressKeys('12.87');

  expect(screen.getByText('Rounds to 12.9 L')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Confirm 12.9 L' })).toBeEnabled();
});

test('a remainder under 1 L is shown as credit', async () => {
  await openForm({ remainingLitres: '8.5' });

  await pressButton('8');

  expect(screen.getByText(/0.5 L becomes credit/)).toBeVisible();
});

test('closing the form with litres typed asks before it returns to the scanner', async () => {
  const { device } = await openForm();
  await pressKeys('85');
  await pressButton('Close');

  await pressButton('Leave');

  await waitFor(() => expect(device.camera.getIsScanning()).toBe(true));
});

test('going back from the form stays in Attendant mode, and frees the pass', async () => {
  const { device } = await openForm();

  await act(async () => navigationRef.goBack());

  await waitFor(() => expect(device.camera.getIsScanning()).toBe(true));
  expect(apiServer.requests.map(({ method }) => method)).toContain('DELETE');
});

test('a form that reopens after its reservation asks what was dispensed', async () => {
  const { device, database } = await openForm();
  database.now += 16 * 60_000;

  await restartApp(device);

  expect(await screen.findByText(/scanned over 15 minutes ago/)).toBeVisible();
});

test('80 L is corrected to 8 L offline, with no second scan', async () => {
  const { device, database } = await openForm({ remainingLitres: '80.0' });
  await pressKeys('80');
  await pressButton('Confirm 80 L');
  await screen.findByText('Fill recorded');
  await setIsOnline(device, false);

  await pressButton('Correct the litres');
  await pressButton('8');
  await pressButton('Change to 8 L');
  await screen.findByText('Corrected, waiting to sync');
  await setIsOnline(device, true);

  expect(await screen.findByText('72 L')).toBeVisible();
  expect(database.shiftRedemptions).toMatchObject([{ litres: '8.0' }]);
});

async function confirmWithResult(resultFields) {
  const { device } = await openScanner();
  apiServer.override('POST', '/redemptions/sync', async ({ request }) => {
    const [{ id }] = (await request.json()).redemptions;
    const result = { ...buildRedemption({ id }), changeRefusal: '', ...resultFields };
    return HttpResponse.json({ results: [result] });
  });
  await confirmEightLitres(device);
}

test.each([
  ['insufficient_litres', /pass couldn't cover it/],
  ['pass_in_use', /in use at another pump/],
  ['driver_daily_limit', /over the limit for this fill/],
  ['fill_decided', /already decided/],
])('a change that %s refused names its cause', async (changeRefusal, expectedText) => {
  await confirmWithResult({ changeRefusal });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('the result of a fill that was reversed elsewhere says so', async () => {
  await confirmWithResult({ status: 'reversed' });

  expect(await screen.findByText('Fill reversed')).toBeVisible();
});

describe("a driver's pass", () => {
  const driverTerms = {
    fillLimitLitres: '15.0',
    dailyLimitLitres: '30.0',
    remainingDailyLitres: '12.0',
    maxLitres: '12.0',
    requiresOdometer: true,
  };
  const lookup = {
    availableLitres: '12.0',
    limitedBy: 'driver_limit',
    driverPlate: 'AEZ 4821',
    driverTerms,
    requiresOdometer: true,
  };

  test('shows the plate and the limits, and refuses more', async () => {
    await openForm({ lookup });

    await pressKeys('13');

    expect(screen.getByText('Vehicle AEZ 4821')).toBeVisible();
    expect(screen.getByText('15 L a fill · 12 L left today')).toBeVisible();
    expect(screen.getByText('This driver may take only 12 L now.')).toBeVisible();
  });

  test('sends the odometer that its owner requires', async () => {
    await openForm({ lookup });
    await pressButton('8');
    await pressButton('Continue with 8 L');

    await pressKeys('4200');
    await pressButton('Confirm 8 L');

    await screen.findByText('Fill recorded');
    const [{ body }] = apiServer.listRequests('POST', '/redemptions/sync');
    expect(body.redemptions).toMatchObject([{ odometerKm: 4200 }]);
  });
});

describe('a refusal that arrives after the offline limit applied', () => {
  async function interruptFill() {
    const app = await openScanner();
    const releaseLookup = holdNextLookup();
    await scanFrames(app.device, PASS_CODE);
    await screen.findByText('Up to 20 L offline');
    await act(async () => releaseLookup(respondWithError(409, 'pass_sent')));
    await screen.findByText('This pass was sent to someone else.');
    return app;
  }

  test('asks again after the app is killed', async () => {
    const { device } = await interruptFill();

    await restartApp(device);

    expect(await screen.findByText('How much was dispensed?')).toBeVisible();
  });

  test('going back does not answer the question', async () => {
    await interruptFill();

    await act(async () => navigationRef.goBack());

    expect(await screen.findByText('Leave without recording?')).toBeVisible();
  });

  test('sends what was dispensed under the offline rules', async () => {
    const { database } = await interruptFill();

    fireEvent.press(screen.getByRole('button', { name: '8' }));
    await pressButton('Report 8 L');

    await screen.findByText('Fill recorded');
    expect(database.shiftRedemptions).toMatchObject([{ litres: '8.0', mode: 'offline' }]);
  });
});
