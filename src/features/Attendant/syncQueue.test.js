import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { STATION_LINK } from '../../../dev/api/attendantHandlers';
import { buildUser, FIXED_TIME } from '../../../dev/api/fixtures';
import { respondWithError } from '../../../dev/api/responses';
import { apiServer } from '../../../dev/testing/apiServer';
import { buildRecord } from '../../../dev/testing/attendant';
import { startLinkedPhone, startPhone } from '../../../dev/testing/attendantStore';
import { appForegrounded } from '../../state/lifecycleActions';
import { selectIsSignedIn, signedOut } from '../../state/sessionSlice';
import { timeObserved } from './attendantSlice';
import { refreshOfflineData } from './offlineData';
import { updateRecords } from './redemptionLog';
import { reverseRedemption } from './reverseRedemption';
import { syncQueue } from './syncQueue';

const MINUTE_MS = 60_000;

const listBatches = () =>
  apiServer.listRequests('POST', '/redemptions/sync').map(({ body }) => body.redemptions);
const listStatuses = (phone) => phone.getRecords().map(({ status }) => status);
const overrideOnce = (path, resolver) => apiServer.override('POST', path, resolver, { once: true });

async function reconnect(phone) {
  phone.setIsOnline(true);
  await phone.waitForSync();
}

async function restartOnline() {
  apiServer.isReachable = true;
  const phone = await startPhone();
  await phone.waitForSync();
  return phone;
}

async function startPhoneWithQueue(length = 1) {
  const phone = await startLinkedPhone({ isOnline: false, pass: { remainingLitres: '900.0' } });
  const attendantId = apiServer.database.user.id;
  const records = Array.from({ length }, () => buildRecord({ attendantId }));
  await phone.dispatch(updateRecords(() => records));
  return { phone, ids: records.map(({ id }) => id) };
}

describe('durability', () => {
  test('an offline fill survives an app kill', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    const { id } = await phone.submitRedemption(80);

    await restartOnline();

    expect(apiServer.database.shiftRedemptions).toMatchObject([{ id, litres: '8.0' }]);
  });

  test('an online fill survives an app kill during its request', async () => {
    const phone = await startLinkedPhone();
    let respond;
    const response = new Promise((resolve) => (respond = resolve));
    overrideOnce('/redemptions', () => response);
    const recording = phone.submitRedemption(80);
    await waitFor(() => expect(apiServer.listRequests('POST', '/redemptions')).toHaveLength(1));

    await restartOnline();

    const { id } = apiServer.listRequests('POST', '/redemptions')[0].body;
    expect(listBatches()).toMatchObject([[{ id, mode: 'online' }]]);
    respond(HttpResponse.error());
    await recording;
  });

  test.each([
    ['no response', () => HttpResponse.error()],
    ['a 401', () => respondWithError(401, 'not_authenticated')],
  ])('an online fill that gets %s syncs later under the same id', async (_name, resolver) => {
    const phone = await startLinkedPhone();
    overrideOnce('/redemptions', resolver);
    const { id } = await phone.submitRedemption(80);

    await restartOnline();

    expect(listBatches()).toMatchObject([[{ id, mode: 'online' }]]);
  });

  test('an online fill that the server refuses is not queued', async () => {
    const phone = await startLinkedPhone();
    overrideOnce('/redemptions', () => respondWithError(409, 'pass_consumed'));

    const { refusal } = await phone.submitRedemption(80);

    expect([refusal.code, phone.getRecords()]).toEqual(['pass_consumed', []]);
  });

  test('the queue survives a 401 during a sync', async () => {
    const { phone } = await startPhoneWithQueue();
    overrideOnce('/redemptions/sync', () => respondWithError(401, 'not_authenticated'));
    await reconnect(phone);
    expect(selectIsSignedIn(phone.getState())).toBe(false);

    expect(listStatuses(await restartOnline())).toEqual(['accepted']);
  });

  test('the queue survives sign-out', async () => {
    const { phone } = await startPhoneWithQueue();
    phone.dispatch(signedOut());

    expect(listStatuses(await restartOnline())).toEqual(['accepted']);
  });

  test('a failed write is reported and records nothing', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    const { error } = await phone.dispatch(updateRecords(() => [buildRecord()]));

    expect([error.code, phone.getRecords()]).toEqual(['device_storage_failed', []]);
  });

  test('an unreadable log refuses the look-up instead of ignoring the queue', async () => {
    await startLinkedPhone({ isOnline: false });
    await AsyncStorage.setItem('redemptionLog.v1', '{"version":1,"val');

    const phone = await startPhone();

    expect((await phone.lookUp()).error.code).toBe('device_storage_failed');
  });
});

describe('another attendant on the same phone', () => {
  async function switchAttendant() {
    const { phone } = await startPhoneWithQueue();
    phone.dispatch(signedOut());
    apiServer.database.user = buildUser(STATION_LINK);
    return restartOnline();
  }

  test('does not sync the queue', async () => {
    const phone = await switchAttendant();

    await phone.dispatch(syncQueue());

    expect([listBatches(), listStatuses(phone)]).toEqual([[], ['queued']]);
  });

  test('still counts the queue against the caps', async () => {
    const phone = await switchAttendant();
    await phone.dispatch(refreshOfflineData());
    phone.setIsOnline(false);

    expect((await phone.lookUp()).pass.availableDecilitres).toBe(150);
  });
});

describe('syncing', () => {
  test('sends the queue in order and in batches', async () => {
    const { phone, ids } = await startPhoneWithQueue(101);

    await reconnect(phone);

    const batchIds = listBatches().map((batch) => batch.map(({ id }) => id));
    expect(batchIds).toEqual([ids.slice(0, 100), ids.slice(100)]);
  });

  test('names the station that recorded each fill', async () => {
    const { phone } = await startPhoneWithQueue();

    await reconnect(phone);

    expect(listBatches()).toMatchObject([[{ stationId: STATION_LINK.stationId }]]);
  });

  test('concurrent triggers send one request', async () => {
    const { phone } = await startPhoneWithQueue();

    phone.setIsOnline(true);
    phone.dispatch(appForegrounded());
    await phone.dispatch(syncQueue());
    await phone.waitForSync();

    expect(listBatches()).toHaveLength(1);
  });

  test('a batch whose response is lost is sent again unchanged', async () => {
    const { phone } = await startPhoneWithQueue(2);
    overrideOnce('/redemptions/sync', () => HttpResponse.error());
    await reconnect(phone);

    await phone.dispatch(syncQueue());

    const [firstBatch, secondBatch] = listBatches();
    expect(secondBatch).toEqual(firstBatch);
  });

  test('foregrounding retries after a server error', async () => {
    const { phone } = await startPhoneWithQueue();
    overrideOnce('/redemptions/sync', () => respondWithError(500, 'server_error'));
    await reconnect(phone);

    phone.dispatch(appForegrounded());
    await phone.waitForSync();

    expect(listStatuses(phone)).toEqual(['accepted']);
  });

  test('two 5 L fills in one minute both count', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    await phone.submitRedemption(50);
    await phone.submitRedemption(50);

    await reconnect(phone);

    expect(apiServer.database.customerPasses[0].remainingLitres).toBe('10.0');
  });
});

describe('reversal', () => {
  test('a fill reversed while queued is still sent, with its reversal', async () => {
    const { phone, ids } = await startPhoneWithQueue();
    await phone.dispatch(reverseRedemption(ids[0]));

    await reconnect(phone);

    expect(apiServer.database.shiftRedemptions).toMatchObject([{ status: 'reversed' }]);
  });

  test('a fill reversed during its sync is sent again', async () => {
    const { phone, ids } = await startPhoneWithQueue();
    overrideOnce('/redemptions/sync', async () => {
      await phone.dispatch(reverseRedemption(ids[0]));
    });

    await reconnect(phone);

    expect(apiServer.database.shiftRedemptions).toMatchObject([{ status: 'reversed' }]);
  });

  test('a reversal reaches the server before the fills that follow it', async () => {
    const { phone, ids } = await startPhoneWithQueue(3);
    await phone.dispatch(reverseRedemption(ids[1]));

    await reconnect(phone);

    expect(listBatches().map((batch) => batch.length)).toEqual([2, 1]);
  });

  test('is refused after 15 minutes', async () => {
    const { phone, ids } = await startPhoneWithQueue();
    phone.dispatch(timeObserved(FIXED_TIME + 15 * MINUTE_MS + 1));

    const { error } = await phone.dispatch(reverseRedemption(ids[0]));

    expect(error.code).toBe('reversal_period_over');
  });
});
