import { screen, userEvent } from '@testing-library/react-native';

import { buildRedemption, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { buildStationData } from '../../../dev/testing/attendant';
import { openScanner, pressButton, queueRedemption } from '../../../dev/testing/attendantScreens';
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
