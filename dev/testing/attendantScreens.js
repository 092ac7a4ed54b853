import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildStationData, PASS_CODE } from './attendant';
import { apiServer, renderApp, setIsOnline } from './renderApp';

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function pressKeys(keys) {
  for (const key of keys) {
    await pressButton(key === '.' ? 'Decimal point' : key);
  }
}

const waitForRequest = (method, path) =>
  waitFor(() => expect(apiServer.listRequests(method, path)).not.toEqual([]));

export async function openScanner({ device, data = buildStationData() } = {}) {
  const app = await renderApp({ data, device, route: ['Attendant'] });
  await waitForRequest('GET', '/attendant/revocations');
  await screen.findByText('Type the code');
  return app;
}

export async function scanFrames({ camera }, ...frames) {
  await waitFor(() => expect(camera.getIsScanning()).toBe(true));
  await act(async () => frames.forEach(camera.scanText));
}

export async function confirmEightLitres(device) {
  await scanFrames(device, PASS_CODE);
  await pressButton('8');
  await pressButton('Confirm 8 L');
}

export async function queueRedemption(options) {
  const app = await openScanner(options);
  await setIsOnline(app.device, false);
  await confirmEightLitres(app.device);
  await pressButton('Next customer');
  return app;
}
