import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { buildPass, DAY_MS, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { CLAIMS, TOKEN } from '../../../dev/testing/attendant';
import { findButton } from '../../../dev/testing/queries';
import {
  apiServer,
  renderApp,
  restartApp,
  setAppState,
  setIsOnline,
} from '../../../dev/testing/renderApp';

const readRealTime = Date.now;

async function loadPass(pass = buildPass()) {
  const app = await renderApp({ data: { passes: [pass] } });
  await findButton(/Unleaded pass/);
  return app;
}

async function restartOffline(device, elapsedMs = 0) {
  await setIsOnline(device, false);
  Date.now = () => readRealTime() + elapsedMs;
  await restartApp(device);
}

afterEach(() => {
  Date.now = readRealTime;
});

test('a cold start shows the cached code in one tap', async () => {
  const { device, user } = await loadPass();
  await restartOffline(device);

  await user.press(screen.getByRole('button', { name: 'Fill up' }));

  expect(screen.getByRole('img', { name: 'Pass QR code' })).toBeVisible();
  expect(screen.getByText(/Offline ready until/)).toBeVisible();
});

test('Passes disables Buy, Send and Merge and says why', async () => {
  const { device } = await loadPass();

  await setIsOnline(device, false);

  expect(screen.getByText(/You're offline.*Last updated 09:41/)).toBeVisible();
  for (const name of ['Buy', 'Send', 'Merge']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('a stored price is not called today’s', async () => {
  const { device } = await loadPass();
  await screen.findByText('Today $1.60 / L');

  await restartOffline(device, 2 * DAY_MS);

  expect(await screen.findByText('Last price $1.60')).toBeVisible();
});

test('Pass detail disables Send, Split and Merge', async () => {
  const { device, user } = await loadPass();
  await setIsOnline(device, false);

  await user.press(await findButton(/Unleaded pass/));

  for (const name of ['Send', 'Split', 'Merge']) {
    expect(await findButton(name)).toBeDisabled();
  }
});

test('an expired token says that the code still works at a connected station', async () => {
  const { device, user } = await loadPass(buildPass({ id: CLAIMS.passId, offlineToken: TOKEN }));
  await restartOffline(device, 73 * HOUR_MS);

  await user.press(await findButton('Fill up'));

  expect(screen.getByText(/still works at a connected station/)).toBeVisible();
  expect(screen.getByRole('img', { name: 'Pass QR code' })).toBeVisible();
});

test('a cached pass is not offered after its expiry', async () => {
  const { device } = await loadPass(buildPass({ expiresAt: getTimeAfter(DAY_MS) }));

  await restartOffline(device, 2 * DAY_MS);

  expect(screen.getByText('No active passes')).toBeVisible();
});

test.each([
  ['No passes yet', []],
  ['No active passes', [buildPass({ status: 'consumed' })]],
])('an empty wallet still says "%s" after an offline restart', async (title, passes) => {
  const { device } = await renderApp({ data: { passes } });
  await screen.findByText(title);

  await restartOffline(device);

  expect(screen.getByText(title)).toBeVisible();
});

test('reconnecting refreshes the token', async () => {
  const { device, database, user } = await loadPass();
  await user.press(await findButton('Fill up'));
  await setIsOnline(device, false);
  database.passes[0].offlineValidUntil = getTimeAfter(4 * DAY_MS);

  await setIsOnline(device, true);

  expect(await screen.findByText('Offline ready until Thu 14 Jan, 09:41')).toBeVisible();
});

test('recovers with no network event once the server responds again', async () => {
  await loadPass();
  apiServer.isReachable = false;
  await setAppState('active');
  await screen.findByText(/Last updated/);

  apiServer.isReachable = true;

  await waitForElementToBeRemoved(() => screen.queryByText(/Last updated/));
  expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
});

test('with nothing cached, Passes does not claim that there are no passes', async () => {
  apiServer.isReachable = false;

  await renderApp({ data: { passes: [buildPass()] } });

  expect(await screen.findByText(/Check your data or Wi-Fi/)).toBeVisible();
  expect(screen.queryByText(/No passes yet|No active passes/)).toBeNull();
});

test('a cold start shows cached passes when the socket opens and no request is answered', async () => {
  const { device } = await renderApp({ data: { passes: [buildPass()] } });
  await screen.findByRole('button', { name: 'Fill up' });
  apiServer.override('GET', '/passes/changes', () => new Promise(() => {}));
  const createSocket = device.webSocket.create;
  device.webSocket.create = (...args) => {
    const socket = createSocket(...args);
    queueMicrotask(socket.accept);
    return socket;
  };

  await restartApp(device);

  expect(await screen.findByRole('button', { name: 'Fill up' })).toBeOnTheScreen();
});
