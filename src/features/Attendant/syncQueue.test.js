import AsyncStorage from '@react-native-async-storage/async-storage';
import { HttpResponse } from 'msw';

import { STATION_LINK } from '../../../dev/api/attendantHandlers';
import { buildRedemption, buildUser, FIXED_TIME } from '../../../dev/api/fixtures';
import { buildLiveCode } from '../../../dev/api/offlineTokens';
import { respondWithError } from '../../../dev/api/responses';
import { apiServer } from '../../../dev/testing/apiServer';
import { buildRecord, TOKEN } from '../../../dev/testing/attendant';
import { startLinkedPhone, startPhone } from '../../../dev/testing/attendantStore';
import { appForegrounded } from '../../state/lifecycleActions';
import { selectIsSignedIn, signedOut } from '../../state/sessionSlice';
import { timeObserved } from './attendantSlice';
import { calculateCorrectionLimit, correctRedemption, reverseRedemption } from './changeRedemption';
import { refreshOfflineData } from './offlineData';
import { updateRecords } from './redemptionLog';
import { syncQueue } from './syncQueue';

const MINUTE_MS = 60_000;

const listBatches = () =>
  apiServer.listRequests('POST', '/redemptions/sync').map(({ body }) => body.redemptions);
const listStatuses = (phone) => phone.getRecords().map(({ status }) => status);
const overrideOnce = (path, resolver) => apiServer.override('POST', path, resolver, { once: true });

async function reconnectPhone(phone) {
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

  test('an online fill is stored with no wait for its request', async () => {
    const phone = await startLinkedPhone();
    let respond;
    const response = new Promise((resolve) => (respond = resolve));
    overrideOnce('/redemptions/sync', () => response);

    const record = await phone.submitRedemption(80);
    respond();
    await phone.waitForSync();

    expect(record).toMatchObject({ mode: 'online', status: 'queued' });
  });

  test('the queue survives a 401 during a sync', async () => {
    const { phone } = await startPhoneWithQueue();
    overrideOnce('/redemptions/sync', () => respondWithError(401, 'not_authenticated'));
    await reconnectPhone(phone);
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

  test('a reversal that cannot be stored reports the change as unsaved', async () => {
    const { phone } = await startPhoneWithQueue();
    await AsyncStorage.setItem('redemptionLog.v1', '{"version":1,"val');

    const { error } = await phone.dispatch(reverseRedemption(phone.getRecords()[0]));

    expect(error.code).toBe('change_storage_failed');
  });

  test('an unreadable log refuses the look-up instead of ignoring the queue', async () => {
    await startLinkedPhone({ isOnline: false });
    await AsyncStorage.setItem('redemptionLog.v1', '{"version":1,"val');

    const phone = await startPhone();

    expect((await phone.scanCode()).refusal.code).toBe('device_storage_failed');
  });
});

describe('another attendant on the same phone', () => {
  async function switchAttendant(stationId) {
    const { phone } = await startPhoneWithQueue();
    phone.dispatch(signedOut());
    apiServer.database.user = buildUser({ ...STATION_LINK, stationId });
    const nextPhone = await restartOnline();
    await nextPhone.fetchUser();
    await nextPhone.waitForSync();
    return nextPhone;
  }

  test("syncs a colleague's fills, which stay the colleague's", async () => {
    const phone = await switchAttendant(STATION_LINK.stationId);

    const [{ attendantId, status }] = phone.getRecords();
    expect([status, attendantId === apiServer.database.user.id]).toEqual(['accepted', false]);
    expect(listBatches()).toMatchObject([[{ attendantId }]]);
  });

  test("does not sync another station's fills", async () => {
    const phone = await switchAttendant(crypto.randomUUID());

    expect([listBatches(), listStatuses(phone)]).toEqual([[], ['queued']]);
  });

  test('still counts the queue against the caps', async () => {
    const phone = await switchAttendant(crypto.randomUUID());
    await phone.dispatch(refreshOfflineData());
    phone.setIsOnline(false);

    expect((await phone.scanCode()).pass.availableDecilitres).toBe(150);
  });
});

describe('syncing', () => {
  test('sends the queue in order and in batches', async () => {
    const { phone, ids } = await startPhoneWithQueue(51);

    await reconnectPhone(phone);

    const batchIds = listBatches().map((batch) => batch.map(({ id }) => id));
    expect(batchIds).toEqual([ids.slice(0, 50), ids.slice(50)]);
  });

  test('names the station that recorded each fill', async () => {
    const { phone } = await startPhoneWithQueue();

    await reconnectPhone(phone);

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
    await reconnectPhone(phone);

    await phone.dispatch(syncQueue());

    const [firstBatch, secondBatch] = listBatches();
    expect(secondBatch).toEqual(firstBatch);
  });

  test('foregrounding retries after a server error', async () => {
    const { phone } = await startPhoneWithQueue();
    overrideOnce('/redemptions/sync', () => respondWithError(500, 'server_error'));
    await reconnectPhone(phone);

    phone.dispatch(appForegrounded());
    await phone.waitForSync();

    expect(listStatuses(phone)).toEqual(['accepted']);
  });

  test('two 5 L fills in one minute both count', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    await phone.submitRedemption(50);
    await phone.submitRedemption(50);

    await reconnectPhone(phone);

    expect(apiServer.database.customerPasses[0].remainingLitres).toBe('10.0');
  });
});

describe('changes', () => {
  test.each([
    ['reversal', (record) => reverseRedemption(record), { status: 'reversed' }],
    ['correction', (record) => correctRedemption(record, 30), { litres: '3.0' }],
  ])('a %s during the sync of its fill is sent afterwards', async (_name, change, expected) => {
    const { phone } = await startPhoneWithQueue();
    overrideOnce('/redemptions/sync', async () => {
      await phone.dispatch(change(phone.getRecords()[0]));
    });

    await reconnectPhone(phone);

    expect(apiServer.database.shiftRedemptions).toMatchObject([expected]);
  });

  test('a reversal shares its batch with the fills that follow it', async () => {
    const { phone } = await startPhoneWithQueue(3);
    await phone.dispatch(reverseRedemption(phone.getRecords()[1]));

    await reconnectPhone(phone);

    expect(listBatches().map((batch) => batch.length)).toEqual([3]);
  });

  test('80 L reversed on a slow link leaves the whole pass for the next scan', async () => {
    const phone = await startLinkedPhone({ pass: { remainingLitres: '80.0' } });
    const record = await phone.submitRedemption(800);
    await phone.waitForSync();
    apiServer.override('POST', '/redemptions/sync', () => respondWithError(500, 'server_error'));

    await phone.dispatch(reverseRedemption(record));

    expect((await phone.scanCode()).pass.availableDecilitres).toBe(800);
  });

  test("a refused correction restores the server's litres and is flagged", async () => {
    const { phone, ids } = await startPhoneWithQueue();
    const result = {
      ...buildRedemption({ id: ids[0], litres: '5.0' }),
      changeRefusal: 'pass_in_use',
    };
    overrideOnce('/redemptions/sync', () => HttpResponse.json({ results: [result] }));
    await phone.dispatch(correctRedemption(phone.getRecords()[0], 90));

    await reconnectPhone(phone);

    expect(phone.getRecords()).toMatchObject([{ decilitres: 50, changeRefusal: 'pass_in_use' }]);
  });

  test("a correction's limit excludes the pass's later fills", () => {
    const record = buildRecord({ maxDecilitres: 200 });
    const laterRecord = buildRecord({ decilitres: 120, redeemedAt: FIXED_TIME + 1 });

    expect(calculateCorrectionLimit(record, [record, laterRecord])).toBe(80);
  });

  test.each([
    ['online', true],
    ['offline', false],
  ])("%s, a later fill does not lower the owner's cap on one fill", async (_name, isOnline) => {
    const lookup = { availableLitres: '10.0', limitedBy: 'owner_cap' };
    const phone = await startLinkedPhone({ isOnline, pass: { lookup } });
    const record = await phone.submitRedemption(20, buildLiveCode(TOKEN, { limit: 100 }));
    const laterRecord = buildRecord({ decilitres: 90, redeemedAt: record.redeemedAt + 1 });

    expect(calculateCorrectionLimit(record, [record, laterRecord])).toBe(100);
  });

  test('of a reversed fill is refused as reversed', async () => {
    const phone = await startLinkedPhone();

    const { error } = await phone.dispatch(
      correctRedemption(buildRecord({ status: 'reversed' }), 30),
    );

    expect(error.code).toBe('already_reversed');
  });

  test('is refused after 15 minutes', async () => {
    const { phone } = await startPhoneWithQueue();
    phone.dispatch(timeObserved(FIXED_TIME + 15 * MINUTE_MS + 1));

    const { error } = await phone.dispatch(correctRedemption(phone.getRecords()[0], 30));

    expect(error.code).toBe('change_period_over');
  });
});
