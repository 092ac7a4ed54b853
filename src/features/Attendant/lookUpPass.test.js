import { HttpResponse } from 'msw';
import nacl from 'tweetnacl';

import { DAY_MS, FIXED_TIME, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { ATTENDANT_HASH, buildClaims, PUBLIC_KEY, signToken } from '../../../dev/api/offlineTokens';
import { respondWithError } from '../../../dev/api/responses';
import { apiServer } from '../../../dev/testing/apiServer';
import { CLAIMS, SHORT_CODE, TOKEN } from '../../../dev/testing/attendant';
import { startLinkedPhone, startPhone } from '../../../dev/testing/attendantStore';
import { refreshOfflineData } from './offlineData';

const OTHER_KEY_PAIR = nacl.sign.keyPair.fromSeed(new Uint8Array(32).fill(8));
const buildToken = (overrides) => signToken(buildClaims(overrides));
const buildRevocation = (passId) => ({ passId, codeVersion: 1, revokedAt: getTimeAfter(0) });

function shiftDeviceClock(offsetMs) {
  const readClock = Date.now.getMockImplementation?.() ?? Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => readClock() + offsetMs);
}

afterEach(() => Date.now.mockRestore?.());

describe('offline refusals', () => {
  test.each([
    ['pass_code_invalid', 'https://example.com/menu'],
    ['pass_code_bad_signature', signToken(CLAIMS, OTHER_KEY_PAIR.secretKey)],
    ['offline_key_unknown', buildToken({ keyId: 2 })],
    ['offline_code_expired', buildToken({ issuedAt: FIXED_TIME - 73 * HOUR_MS })],
    ['offline_not_allowed', buildToken({ passCap: 0 })],
    ['offline_short_code', SHORT_CODE],
    ['own_pass', buildToken({ ownerHash: ATTENDANT_HASH })],
  ])('reports %s', async (code, text) => {
    const phone = await startLinkedPhone({ isOnline: false });

    expect(await phone.lookUp(text)).toEqual({ error: { code } });
  });

  test('refuses a code on the last page of the revocation list', async () => {
    const revocations = [crypto.randomUUID(), crypto.randomUUID(), CLAIMS.passId].map(
      buildRevocation,
    );
    const phone = await startLinkedPhone({ isOnline: false, revocations });

    expect((await phone.lookUp()).error.code).toBe('offline_code_replaced');
  });

  test('refuses a pass whose cap has less than 1 L left', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    await phone.submitRedemption(195);

    expect((await phone.lookUp()).error.code).toBe('offline_limit_reached');
  });

  test("asks for a connection at the station's limit", async () => {
    const phone = await startLinkedPhone({ isOnline: false, maxUnsyncedLitres: '10.0' });
    await phone.submitRedemption(100);

    expect((await phone.lookUp()).error.code).toBe('offline_queue_full');
  });
});

describe('offline data', () => {
  test('keys and revocations survive a restart', async () => {
    await startLinkedPhone({ isOnline: false, revocations: [buildRevocation(CLAIMS.passId)] });

    const phone = await startPhone();

    expect((await phone.lookUp()).error.code).toBe('offline_code_replaced');
  });

  test('a later download resumes from the stored cursor', async () => {
    const phone = await startLinkedPhone({ revocations: [buildRevocation(CLAIMS.passId)] });

    await phone.dispatch(refreshOfflineData());

    const requests = apiServer.listRequests('GET', '/attendant/revocations');
    expect(requests.map(({ query }) => query.cursor)).toEqual([undefined, '1']);
  });

  test('tokens of the old and the new key verify after a rotation', async () => {
    const publicKey = Buffer.from(OTHER_KEY_PAIR.publicKey).toString('hex');
    const publicKeys = [PUBLIC_KEY, { id: 2, publicKey }];
    const phone = await startLinkedPhone({ isOnline: false, publicKeys });
    const newToken = signToken(buildClaims({ keyId: 2 }), OTHER_KEY_PAIR.secretKey);

    expect(await phone.lookUp(TOKEN)).toHaveProperty('pass');
    expect(await phone.lookUp(newToken)).toHaveProperty('pass');
  });

  test('a removed attendant can no longer verify offline', async () => {
    const phone = await startLinkedPhone();
    apiServer.override('GET', '/attendant/offline-settings', () =>
      respondWithError(403, 'not_attendant'),
    );

    await phone.dispatch(refreshOfflineData());
    phone.setIsOnline(false);

    expect((await phone.lookUp()).error.code).toBe('offline_key_unknown');
  });
});

describe('online', () => {
  test.each([
    ['no response', () => HttpResponse.error()],
    ['a server error', () => respondWithError(500, 'server_error')],
  ])('falls back to the offline check after %s', async (_name, resolver) => {
    const phone = await startLinkedPhone();
    apiServer.override('POST', '/redemptions/lookup', resolver);

    expect((await phone.lookUp()).pass).toMatchObject({ mode: 'offline', grade: 'unleaded' });
  });

  test("does not fall back after the server's refusal", async () => {
    const phone = await startLinkedPhone({ customerPasses: [] });

    expect((await phone.lookUp()).error.code).toBe('pass_code_unknown');
  });

  test('accepts a token that has expired for offline use', async () => {
    const phone = await startLinkedPhone();

    const { pass } = await phone.lookUp(buildToken({ issuedAt: FIXED_TIME - 9 * DAY_MS }));

    expect(pass.mode).toBe('online');
  });

  test("subtracts queued litres from the server's balance", async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    await phone.submitRedemption(150);
    apiServer.override('POST', '/redemptions/sync', () => respondWithError(500, 'server_error'));
    phone.setIsOnline(true);

    expect((await phone.lookUp()).pass).toMatchObject({ mode: 'online', availableDecilitres: 50 });
  });
});

describe('replays', () => {
  test('an old token shown again after a sync gains nothing', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    await phone.submitRedemption(150);
    phone.setIsOnline(true);
    await phone.waitForSync();
    phone.setIsOnline(false);

    expect(phone.getRecords()[0].status).toBe('accepted');
    expect((await phone.lookUp()).pass.availableDecilitres).toBe(50);
  });

  test('a token refreshed before the sync gains nothing', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    await phone.submitRedemption(150);

    const { pass } = await phone.lookUp(buildToken({ issuedAt: FIXED_TIME + HOUR_MS }));

    expect(pass.availableDecilitres).toBe(50);
  });

  test("an online fill by short code counts against the pass's older token", async () => {
    const phone = await startLinkedPhone();
    await phone.submitRedemption(150, SHORT_CODE);
    phone.setIsOnline(false);

    expect((await phone.lookUp()).pass.availableDecilitres).toBe(50);
  });
});

describe('device time', () => {
  test('a clock set back 4 days does not revive a token, even after a restart', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    shiftDeviceClock(4 * DAY_MS);
    await phone.lookUp();

    shiftDeviceClock(-4 * DAY_MS);
    const restartedPhone = await startPhone();

    expect((await restartedPhone.lookUp()).error.code).toBe('offline_code_expired');
  });

  test('a clock set back 4 days never precedes the last server contact', async () => {
    const phone = await startLinkedPhone({ isOnline: false });

    shiftDeviceClock(-4 * DAY_MS);
    const { error } = await phone.lookUp(buildToken({ issuedAt: FIXED_TIME - 4 * DAY_MS }));

    expect(error.code).toBe('offline_code_expired');
  });

  test('a clock 2 hours slow accepts a fresh token and dates the fill within it', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    const issuedAt = FIXED_TIME + 2 * HOUR_MS;

    await phone.submitRedemption(50, buildToken({ issuedAt }));

    expect(phone.getRecords()).toMatchObject([{ redeemedAt: issuedAt }]);
  });

  test('a forged issue time does not move the time', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    const claims = buildClaims({ issuedAt: FIXED_TIME + 9 * DAY_MS });

    await phone.lookUp(signToken(claims, OTHER_KEY_PAIR.secretKey));

    expect(await phone.lookUp()).toHaveProperty('pass');
  });

  test('a server contact corrects a clock that was set forward', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    shiftDeviceClock(4 * DAY_MS);
    await phone.lookUp();

    phone.setIsOnline(true);
    await phone.dispatch(refreshOfflineData());
    phone.setIsOnline(false);

    expect(await phone.lookUp()).toHaveProperty('pass');
  });
});
