// Opens what the release at commit 3d7c914 stored on two phones. pytest opens its database.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import attendantPhone from '../../server/tests/release/3d7c914/attendant_phone.json';
import { capturedAt } from '../../server/tests/release/3d7c914/issued.json';
import motoristPhone from '../../server/tests/release/3d7c914/motorist_phone.json';
import { buildRedemption } from '../api/fixtures';
import { createFakeDevice } from '../device';
import { apiServer, renderApp, setIsOnline } from './renderApp';

const UPGRADE_TIME = Date.parse(capturedAt) + 120_000;

const readStoredValue = (phone, key) => JSON.parse(phone.asyncStorage[key]).value;

beforeEach(() => {
  const offsetMs = UPGRADE_TIME - Date.now();
  const getRealTime = Date.now;
  const clock = jest.spyOn(Date, 'now');
  clock.mockImplementation(() => getRealTime() + offsetMs);
});

afterEach(() => Date.now.mockRestore());

/** Starts the app in airplane mode on the stored values of `phone`. */
async function openPhone(phone) {
  const device = createFakeDevice();
  await AsyncStorage.multiSet(Object.entries(phone.asyncStorage));
  await device.secureStore.setItem('session', phone.secureStore.session);
  await setIsOnline(device, false);
  const { token } = JSON.parse(phone.secureStore.session);
  const user = { ...apiServer.database.user, ...readStoredValue(phone, 'cache.getMe').value };
  return renderApp({ device, isSignedIn: false, data: { now: UPGRADE_TIME, token, user } });
}

test('the cached passes show with no network', async () => {
  await openPhone(motoristPhone);

  const cards = await screen.findAllByRole('button', { name: /pass, [\d.]+\sL of/ });

  expect(cards).toHaveLength(6);
});

test('a cached pass shows its code with no network', async () => {
  const { user } = await openPhone(motoristPhone);

  await user.press(await screen.findByRole('button', { name: 'Fill up' }));

  expect(await screen.findByLabelText(/QR code/)).toBeOnTheScreen();
});

test('a cached pass does not show its static short code, which no station accepts', async () => {
  const { user } = await openPhone(motoristPhone);

  await user.press(await screen.findByRole('button', { name: 'Fill up' }));

  await screen.findByLabelText(/QR code/);
  expect(screen.queryByText(/^[0-9A-Z]{5} [0-9A-Z]{5}$/)).toBeNull();
});

test('the queued fills sync under the stored session when the network returns', async () => {
  const queue = readStoredValue(attendantPhone, 'redemptionLog.v1').filter(
    ({ status }) => status === 'queued',
  );
  apiServer.override('POST', '/redemptions/sync', async ({ request }) => {
    const { redemptions } = await request.json();
    return HttpResponse.json({ results: redemptions.map((item) => buildSyncResult(item, queue)) });
  });
  const { device, database } = await openPhone(attendantPhone);

  await setIsOnline(device, true);

  await waitFor(() => expect(listSyncedItems()).toHaveLength(3));
  expect(listSyncedItems()).toMatchObject([
    { id: queue[0].id, passCode: queue[0].passCode, litres: '15.0' },
    { id: queue[1].id, litres: '18.0', reversedAt: expect.any(String) },
    { id: queue[2].id, passCode: queue[2].passCode, litres: '8.0' },
  ]);
  expect(listSyncRequests()[0].headers.authorization).toBe(`Bearer ${database.token}`);
});

function listSyncRequests() {
  return apiServer.listRequests('POST', '/redemptions/sync');
}

function listSyncedItems() {
  return listSyncRequests().flatMap(({ body }) => body.redemptions);
}

function buildSyncResult({ id, litres, reversedAt }, queue) {
  const { passId, ownerHash } = queue.find((record) => record.id === id);
  const status = reversedAt ? 'reversed' : 'accepted';
  const syncedAt = new Date(UPGRADE_TIME).toISOString();
  return {
    ...buildRedemption({ id, litres, status, syncedAt, passId, ownerHash }),
    changeRefusal: '',
  };
}
