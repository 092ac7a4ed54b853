import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRedemption, buildUser, getTimeAfter } from '../../../dev/api/fixtures';
import { createFakeDevice } from '../../../dev/device';
import { buildStationData, TOKEN } from '../../../dev/testing/attendant';
import {
  openScanner,
  pressButton,
  queueRedemption,
  scanFrames,
} from '../../../dev/testing/attendantScreens';
import {
  apiServer,
  renderApp,
  restartApp,
  setAppState,
  setIsOnline,
} from '../../../dev/testing/renderApp';

function openWithDeniedCamera() {
  const device = createFakeDevice();
  device.camera.denyPermission();
  return openScanner({ device });
}

describe('linking', () => {
  async function submitInvite(text) {
    await renderApp({ data: { user: buildUser() }, route: ['Attendant'] });
    fireEvent.changeText(await screen.findByLabelText('Invite code'), text);
    await pressButton('Join station');
  }

  test('an invite code, however it is typed, opens the scanner', async () => {
    await submitInvite('invit-ecode');

    expect(await screen.findByText("Point at the customer's code")).toBeVisible();
  });

  test('an unknown invite code is explained', async () => {
    await submitInvite('7K4M9Q2XHT');

    expect(await screen.findByText(/don't recognise that invite code/)).toBeVisible();
  });
});

describe('scanning', () => {
  test('repeated camera frames open one form', async () => {
    const { device } = await openScanner();

    await scanFrames(device, TOKEN, TOKEN, TOKEN);

    expect(await screen.findByText('20 L available')).toBeVisible();
    expect(apiServer.listRequests('POST', '/redemptions/lookup')).toHaveLength(1);
  });

  test("a driver pass shows the vehicle's plate", async () => {
    const data = buildStationData({ pass: { driverPlate: 'AEZ 4821' } });
    const { device } = await openScanner({ data });

    await scanFrames(device, TOKEN);

    expect(await screen.findByText('Vehicle AEZ 4821')).toBeVisible();
  });

  test('another kind of QR code is refused', async () => {
    const { device } = await openScanner();

    await scanFrames(device, 'https://example.com/menu');

    expect(await screen.findByText(/isn't a Zadza code/)).toBeVisible();
  });

  test('with the camera denied, a typed code opens the form', async () => {
    await openWithDeniedCamera();

    await pressButton('Type the code');
    fireEvent.changeText(await screen.findByLabelText('Pass code'), '7k4m9 q2xhl');
    await pressButton('Check pass');

    expect(await screen.findByText('20 L available')).toBeVisible();
  });

  test('offline with the camera denied, the screen explains and opens Settings', async () => {
    const { device } = await openWithDeniedCamera();
    await setIsOnline(device, false);

    await pressButton('Open Settings');

    expect(await screen.findByText(/a typed code needs a connection/)).toBeVisible();
    expect(device.system.settingsOpenCount).toBe(1);
  });

  test('the scanner starts after the camera is allowed in Settings', async () => {
    const { device } = await openWithDeniedCamera();
    await screen.findByText('The camera is off');

    device.camera.grantPermission();
    await setAppState('active');

    await waitFor(() => expect(device.camera.getIsScanning()).toBe(true));
  });

  test('an offline launch reopens the scanner with its queue', async () => {
    const { device } = await queueRedemption();

    await restartApp(device);

    expect(await screen.findByText("Point at the customer's code")).toBeVisible();
    expect(await screen.findByText('1 waiting')).toBeVisible();
  });

  test('a launch after switching to passes opens the passes', async () => {
    const { device } = await openScanner();
    await pressButton('Station menu');
    await pressButton('Switch to my passes');

    await restartApp(device);

    expect(await screen.findByText('No passes yet')).toBeVisible();
  });
});

describe("today's fills", () => {
  async function openServerRedemption(ageMinutes) {
    const data = buildStationData();
    const redeemedAt = getTimeAfter(-ageMinutes * 60_000);
    const shiftRedemptions = [buildRedemption({ attendantId: data.user.id, redeemedAt })];
    const app = await openScanner({ data: { ...data, shiftRedemptions } });
    await pressButton(/1 fill/);
    await pressButton(/Synced/);
    return app;
  }

  test('the totals include a waiting fill', async () => {
    await queueRedemption();
    await pressButton('Station menu');

    await pressButton(/Today's fills/);

    expect(await screen.findByLabelText('Unleaded: 8 L')).toBeVisible();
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

  test('a fill from another phone can be reversed', async () => {
    const { database } = await openServerRedemption(10);

    await pressButton('Reverse this fill');
    await pressButton('Reverse fill');

    expect(await screen.findByText('Reversed')).toBeVisible();
    expect(database.shiftRedemptions[0].status).toBe('reversed');
  });

  test('a fill older than 15 minutes cannot be reversed', async () => {
    await openServerRedemption(16);

    expect(await screen.findByRole('button', { name: 'Reverse this fill' })).toBeDisabled();
  });
});

describe('station menu', () => {
  test('a grade can be marked out of stock', async () => {
    const { database } = await openScanner();
    await pressButton('Station menu');

    fireEvent.press(await screen.findByRole('switch', { name: /Blend/ }));

    await waitFor(() => expect(database.gradesInStock).toEqual(['diesel', 'unleaded']));
    expect(await screen.findByText('Out of stock')).toBeVisible();
  });

  test('leaving returns to the passes', async () => {
    const { database } = await openScanner();
    await pressButton('Station menu');

    await pressButton('Leave this station');
    await pressButton('Leave station');

    expect(await screen.findByText('No passes yet')).toBeVisible();
    expect(database.user.stationId).toBeNull();
  });

  test('leaving waits for an empty queue', async () => {
    await queueRedemption();

    await pressButton('Station menu');

    expect(await screen.findByText('Sync your 1 waiting fill first.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Leave this station' })).toBeDisabled();
  });
});
