import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildRedemption, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { respondWithError } from '../../../dev/api/responses';
import { buildStationData, PASS_CODE } from '../../../dev/testing/attendant';
import {
  openScanner,
  pressButton,
  queueRedemption,
  scanFrames,
} from '../../../dev/testing/attendantScreens';
import { apiServer, restartApp, setIsOnline } from '../../../dev/testing/renderApp';

/** Opens the scanner of an attendant who has one 8 L fill from another phone. */
function openWithServerRedemption({ ageMinutes = 10, ...overrides } = {}) {
  const data = buildStationData();
  const redemption = buildRedemption({
    attendantId: data.user.id,
    stationId: data.user.stationId,
    redeemedAt: getTimeAfter(-ageMinutes * 60_000),
    ...overrides,
  });
  return openScanner({ data: { ...data, shiftRedemptions: [redemption] } });
}

async function openShiftScreen() {
  await pressButton('Station menu');
  await pressButton(/Shifts and fills/);
}

test('a shift is closed and shared offline, by grade in litres and dollars', async () => {
  const { device } = await queueRedemption();
  await openShiftScreen();
  await pressButton('Close shift');
  await pressButton('Yes, close it');

  await pressButton('Share summary');

  expect(device.sharing.sharedTexts[0].replaceAll('\u00a0', ' ')).toBe(
    [
      'Zadza fills at Avondale Service Station',
      'Tariro Moyo',
      '10 Jan 2027, 09:41 to 10 Jan 2027, 09:41',
      'Diesel: 0 L, $0.00',
      'Blend: 0 L, $0.00',
      'Unleaded: 8 L, $12.80',
      '1 fill: 8 L, $12.80',
      '1 fill is waiting to sync.',
    ].join('\n'),
  );
});

test('a shift that another phone closed is not shown as open', async () => {
  const data = buildStationData();
  const { stationId } = data.user;
  const shift = { id: crypto.randomUUID(), stationId, openedAt: getTimeAfter(-2 * HOUR_MS) };
  const { database } = await openScanner({
    data: { ...data, shifts: [{ ...shift, closedAt: null }] },
  });
  await screen.findByText(/Shift since/);
  database.shifts = [{ ...shift, closedAt: getTimeAfter(-HOUR_MS) }];

  await openShiftScreen();

  expect(await screen.findByRole('button', { name: 'Open a shift' })).toBeVisible();
});

test('a conflict is announced and explained', async () => {
  const { device } = await queueRedemption({
    data: buildStationData({ pass: { remainingLitres: '2.0' } }),
  });

  await setIsOnline(device, true);
  await pressButton('Review');
  await pressButton(/Will be paid/);

  expect(await screen.findByText('The pass no longer had these litres.')).toBeVisible();
});

test('a held fill is not shown as paid', async () => {
  await openWithServerRedemption({
    status: 'rejected_conflict',
    conflictReason: 'litres_unavailable',
    resolution: 'charged',
    payableLitres: '3.0',
    heldLitres: '5.0',
  });

  await pressButton('Review');
  await pressButton(/Payment on hold/);

  expect(await screen.findByText(/Payment for 5 L waits/)).toBeVisible();
});

test('a declined hold can still be paid when the customer repays it', async () => {
  await openWithServerRedemption({
    status: 'rejected_conflict',
    conflictReason: 'litres_unavailable',
    resolution: 'charged',
    payableLitres: '0.0',
  });

  await pressButton('Review');
  await pressButton(/Not paid/);

  expect(await screen.findByText(/unless the customer repays it/)).toBeVisible();
});

test('a sync result that cannot be stored does not deny the fill', async () => {
  const { device } = await queueRedemption();
  apiServer.override('POST', '/redemptions/sync', () => {
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    return HttpResponse.json({ results: [buildRedemption({ changeRefusal: '' })] });
  });
  apiServer.override('GET', '/attendant/redemptions', () => new Promise(() => {}));

  await setIsOnline(device, true);

  expect(await screen.findByText(/This reached Zadza/)).toBeVisible();
});

test('stored fills are marked as stale if their first download fails', async () => {
  const { device } = await openWithServerRedemption();
  await screen.findByText('1 fill · 8 L');
  apiServer.override('GET', '/attendant/redemptions', () => respondWithError(500, 'server_error'));
  await restartApp(device);

  await openShiftScreen();

  expect(await screen.findByText(/may be out of date/)).toBeVisible();
});

test("an operator's reversal stays out of the total after an offline restart", async () => {
  const { device, database } = await openWithServerRedemption();
  await screen.findByText('1 fill · 8 L');
  database.shiftRedemptions[0].status = 'reversed';
  await restartApp(device);
  await screen.findByText('0 fills · 0 L');
  await setIsOnline(device, false);

  await restartApp(device);
  await openShiftScreen();

  expect(await screen.findByText('Reversed')).toBeVisible();
});

test('a fill from another phone is reversed although the response is lost', async () => {
  const { database } = await openWithServerRedemption();
  await pressButton(/1 fill/);
  await pressButton(/Synced/);
  apiServer.dropNextResponse('POST', `/redemptions/${database.shiftRedemptions[0].id}/reverse`);

  await pressButton('Reverse this fill');
  await pressButton('Reverse fill');

  expect(await screen.findByText('Reversed')).toBeVisible();
});

test('an unanswered reversal offers Close, because it cannot be cancelled', async () => {
  const { database } = await openWithServerRedemption();
  await pressButton(/1 fill/);
  await pressButton(/Synced/);
  await pressButton('Reverse this fill');
  const path = `/redemptions/${database.shiftRedemptions[0].id}/reverse`;
  apiServer.dropNextResponse('POST', path, { staysUnreachable: true });

  await userEvent.press(await screen.findByRole('button', { name: 'Reverse fill' }));

  await screen.findAllByText(/this may have gone through/);
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test("a retried reversal drops the first attempt's error", async () => {
  const { database } = await openWithServerRedemption();
  await pressButton(/1 fill/);
  await pressButton(/Synced/);
  await pressButton('Reverse this fill');
  const path = `/redemptions/${database.shiftRedemptions[0].id}/reverse`;
  apiServer.override('POST', path, () => respondWithError(409, 'action_expired'));
  await pressButton('Reverse fill');
  await screen.findByText(/nothing was changed/);
  apiServer.override('POST', path, () => new Promise(() => {}));

  await userEvent.press(screen.getByRole('button', { name: 'Reverse fill' }));

  expect(screen.queryByText(/nothing was changed/)).toBeNull();
});

describe('the correction of a fill from another phone', () => {
  async function enterCorrection() {
    const app = await openWithServerRedemption();
    await pressButton(/1 fill/);
    await pressButton(/Synced/);
    await pressButton('Correct the litres');
    await pressButton('7');
    return { ...app, path: `/redemptions/${app.database.shiftRedemptions[0].id}/correct` };
  }

  const confirmCorrection = () =>
    userEvent.press(screen.getByRole('button', { name: 'Change to 7 L' }));

  test('says that it may have gone through while it is unanswered', async () => {
    const { path } = await enterCorrection();
    apiServer.dropNextResponse('POST', path, { staysUnreachable: true });

    await confirmCorrection();

    expect(await screen.findByText(/this may have gone through/)).toBeVisible();
  });

  test("drops the first attempt's error when it is retried", async () => {
    const { path } = await enterCorrection();
    apiServer.override('POST', path, () => respondWithError(409, 'action_expired'));
    await confirmCorrection();
    await screen.findByText(/nothing was changed/);
    apiServer.override('POST', path, () => new Promise(() => {}));

    await confirmCorrection();

    expect(screen.queryByText(/nothing was changed/)).toBeNull();
  });

  test("leaves the next customer's form open when its answer comes late", async () => {
    const { device, database, path } = await enterCorrection();
    let respond;
    apiServer.override('POST', path, () => new Promise((resolve) => (respond = resolve)));
    await confirmCorrection();
    await pressButton('Back');
    await pressButton('Back');
    await scanFrames(device, PASS_CODE);
    await screen.findByText('Valid pass');

    await act(async () => respond(HttpResponse.json(database.shiftRedemptions[0])));

    await pressButton('8');
    expect(screen.getByRole('button', { name: 'Confirm 8 L' })).toBeEnabled();
  });
});

test('the reversal of an uncharged fill promises no litres once its status changes', async () => {
  const { device, database } = await openWithServerRedemption({
    status: 'rejected_conflict',
    conflictReason: 'refused_online',
    resolution: '',
  });
  await pressButton('Review');
  await pressButton(/Sent for review/);
  await pressButton('Reverse this fill');
  await setIsOnline(device, false);
  database.shiftRedemptions[0].status = 'reversed';

  await setIsOnline(device, true);

  await screen.findByText('Reversed', { includeHiddenElements: true });
  expect(screen.getByText(/This withdraws the fill/)).toBeVisible();
});

test('a fill older than 15 minutes cannot be changed', async () => {
  await openWithServerRedemption({ ageMinutes: 16 });
  await pressButton(/1 fill/);

  await pressButton(/Synced/);

  expect(await screen.findByRole('button', { name: 'Correct the litres' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reverse this fill' })).toBeDisabled();
});
