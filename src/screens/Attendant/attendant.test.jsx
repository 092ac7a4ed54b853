import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRedemption, buildUser, getTimeAfter } from '../../../dev/api/fixtures';
import { respondWithError } from '../../../dev/api/responses';
import { createFakeDevice } from '../../../dev/device';
import { buildStationData, TOKEN } from '../../../dev/testing/attendant';
import {
  apiServer,
  renderApp,
  restartApp,
  setAppState,
  setIsOnline,
} from '../../../dev/testing/renderApp';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const waitForRequest = (method, path) =>
  waitFor(() => expect(apiServer.listRequests(method, path)).not.toEqual([]));

async function openScanner({ device, data = buildStationData() } = {}) {
  const app = await renderApp({ data, device, route: ['Attendant'] });
  await waitForRequest('GET', '/attendant/revocations');
  await screen.findByText('Type the code');
  return app;
}

async function scanFrames({ camera }, ...frames) {
  await waitFor(() => expect(camera.getIsScanning()).toBe(true));
  await act(async () => frames.forEach(camera.scanText));
}

async function confirmEightLitres(device) {
  await scanFrames(device, TOKEN);
  await pressButton('8');
  await pressButton('Confirm 8 L');
}

async function queueRedemption(options) {
  const app = await openScanner(options);
  await setIsOnline(app.device, false);
  await confirmEightLitres(app.device);
  await pressButton('Next customer');
  return app;
}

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

describe('recording', () => {
  test('a second tap on Confirm records nothing more', async () => {
    const { device } = await openScanner();
    await scanFrames(device, TOKEN);
    await pressButton('8');

    const button = screen.getByRole('button', { name: 'Confirm 8 L' });
    fireEvent.press(button);
    fireEvent.press(button);

    expect(await screen.findByText('Fill recorded')).toBeVisible();
    expect(apiServer.listRequests('POST', '/redemptions')).toHaveLength(1);
  });

  async function confirmAfterPassChanged() {
    const app = await openScanner();
    await scanFrames(app.device, TOKEN);
    await pressButton('8');
    app.database.customerPasses[0].remainingLitres = '0.0';
    apiServer.override('POST', '/redemptions', () => respondWithError(409, 'pass_code_replaced'));
    await pressButton('Confirm 8 L');
    return app;
  }

  test("the server's refusal keeps the form open with its reason", async () => {
    await confirmAfterPassChanged();

    await pressButton('No, go back');

    expect(await screen.findByText(/This code was replaced/)).toBeVisible();
  });

  test('a refused fill that was dispensed reaches the server as a conflict', async () => {
    const { database } = await confirmAfterPassChanged();

    await pressButton('Yes, report it');

    expect(await screen.findByText('Fill sent for review')).toBeVisible();
    expect(database.shiftRedemptions).toMatchObject([{ litres: '8.0', mode: 'online' }]);
  });

  test('closing the form with litres over the balance asks first', async () => {
    const { device } = await openScanner();
    await scanFrames(device, TOKEN);
    await pressButton('8');
    await pressButton('5');

    await pressButton('Close');

    expect(await screen.findByText('Leave without recording?')).toBeVisible();
  });

  test('closing the form with litres typed asks first', async () => {
    const { device } = await openScanner();
    await scanFrames(device, TOKEN);
    await pressButton('8');

    await pressButton('Close');

    expect(await screen.findByText('Leave without recording?')).toBeVisible();
  });

  test('leaving the form returns to the scanner', async () => {
    const { device } = await openScanner();
    await scanFrames(device, TOKEN);
    await pressButton('8');
    await pressButton('Close');

    await pressButton('Leave');

    await waitFor(() => expect(device.camera.getIsScanning()).toBe(true));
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
    await pressButton(/Problem/);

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
