import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../dev/api/fixtures';
import { respondWithError } from '../../../dev/api/responses';
import { createFakeDevice } from '../../../dev/device';
import { buildStationData, PASS_CODE } from '../../../dev/testing/attendant';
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

  test('a lost response still opens the scanner', async () => {
    apiServer.dropNextResponse('POST', '/attendant/link');

    await submitInvite('1NV1TEC0DE');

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

    await scanFrames(device, PASS_CODE, PASS_CODE, PASS_CODE);

    expect(await screen.findByText('20 L available')).toBeVisible();
    expect(apiServer.listRequests('POST', '/redemptions/lookup')).toHaveLength(1);
  });

  test("a pass that is offered to the attendant's code opens the form", async () => {
    const { database } = await openScanner();
    await pressButton('Show my code');
    await screen.findByLabelText("Attendant's QR code");

    database.offeredPassCode = PASS_CODE;

    expect(await screen.findByText('20 L available')).toBeVisible();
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

describe('before a scan', () => {
  test('an attendant of a deactivated station is told so', async () => {
    apiServer.override('GET', '/attendant/offline-settings', () =>
      respondWithError(403, 'station_inactive'),
    );

    const { device } = await renderApp({ data: buildStationData(), route: ['Attendant'] });

    expect(await screen.findByText(/isn't accepting Zadza passes/)).toBeVisible();
    expect(device.camera.getIsScanning()).toBe(false);
  });

  test('a removed attendant is told so', async () => {
    const { device, database } = await openScanner();
    Object.assign(database.user, { role: 'motorist', stationId: null, stationName: null });

    await restartApp(device);

    expect(await screen.findByText(/no longer linked to your station/)).toBeVisible();
  });

  test('signing out offline warns that nobody can scan', async () => {
    const { device } = await renderApp({ data: buildStationData(), route: ['Profile'] });
    await screen.findByText('Tariro Moyo');
    await setIsOnline(device, false);

    await pressButton('Sign out');

    expect(await screen.findByText(/Nobody can sign in or scan passes/)).toBeVisible();
  });
});

describe('station menu', () => {
  test('a grade can be marked out of stock although the response is lost', async () => {
    const { database } = await openScanner();
    apiServer.dropNextResponse('PUT', '/attendant/stock');
    await pressButton('Station menu');

    fireEvent.press(await screen.findByRole('switch', { name: /Blend/ }));

    await waitFor(() => expect(apiServer.listRequests('PUT', '/attendant/stock')).toHaveLength(2));
    expect(database.gradesInStock).toEqual(['diesel', 'unleaded']);
    expect(await screen.findByText('Out of stock')).toBeVisible();
  });

  test('an unanswered stock change is said to have possibly gone through', async () => {
    await openScanner();
    apiServer.dropNextResponse('PUT', '/attendant/stock', { staysUnreachable: true });
    await pressButton('Station menu');

    fireEvent.press(await screen.findByRole('switch', { name: /Blend/ }));

    expect(await screen.findByText(/Changing the stock:.*may have gone through/)).toBeVisible();
  });

  test('leaving returns to the passes although the response is lost', async () => {
    const { database } = await openScanner();
    apiServer.dropNextResponse('POST', '/attendant/leave');
    await pressButton('Station menu');

    await pressButton('Leave this station');
    await pressButton('Leave station');

    expect(await screen.findByText('No passes yet')).toBeVisible();
    expect(database.user.stationId).toBeNull();
  });

  test('sunlight mode stays on after a restart', async () => {
    const { device } = await openScanner();
    await pressButton('Station menu');
    fireEvent.press(await screen.findByRole('switch', { name: /Sunlight mode/ }));

    await restartApp(device);
    await pressButton('Station menu');

    expect(await screen.findByRole('switch', { name: /Sunlight mode/ })).toBeChecked();
  });

  test('leaving waits for an empty queue', async () => {
    await queueRedemption();

    await pressButton('Station menu');

    expect(await screen.findByText('Sync your 1 waiting fill first.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Leave this station' })).toBeDisabled();
  });
});
