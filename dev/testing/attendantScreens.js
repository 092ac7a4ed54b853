import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildStationData, TOKEN } from './attendant';
import { apiServer, renderApp, setIsOnline } from './renderApp';

export const pressButton = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }));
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

async function confirmEightLitres(device) {
  await scanFrames(device, TOKEN);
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
