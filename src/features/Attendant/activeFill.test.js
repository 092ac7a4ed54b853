import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import nacl from 'tweetnacl';

import { DAY_MS, FIXED_TIME, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { buildClaims, buildLiveCode, PUBLIC_KEY, signToken } from '../../../dev/api/offlineTokens';
import { respondWithError } from '../../../dev/api/responses';
import { apiServer } from '../../../dev/testing/apiServer';
import {
  buildRecord,
  buildUnusedCode,
  CLAIMS,
  PASS_CODE,
  SHORT_CODE,
} from '../../../dev/testing/attendant';
import { holdNextLookup, startLinkedPhone, startPhone } from '../../../dev/testing/attendantStore';
import { fingerprintCode } from '../PassCodes/revocationFormat';
import { closeFill, startTypedFill } from './activeFill';
import { isFillStopped } from './activeFillSlice';
import { timeObserved } from './attendantSlice';
import { refreshOfflineData } from './offlineData';
import { updateRecords } from './redemptionLog';

const OTHER_KEY_PAIR = nacl.sign.keyPair.fromSeed(new Uint8Array(32).fill(8));
const REVOCATION_PAGE = {
  hours: [{ startsAt: getTimeAfter(0), fingerprints: fingerprintCode(CLAIMS) }],
};

const listCancellations = (id) => apiServer.listRequests('DELETE', `/reservations/${id}`);
const waitForStatus = (phone, status) => waitFor(() => expect(phone.getFill().status).toBe(status));

function shiftDeviceClock(offsetMs) {
  const readClock = Date.now.getMockImplementation?.() ?? Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => readClock() + offsetMs);
}

afterEach(() => {
  Date.now.mockRestore?.();
  jest.useRealTimers();
});

describe('offline data', () => {
  test('the last page of the revocation list applies after a restart', async () => {
    await startLinkedPhone({ isOnline: false, revocationPages: [{}, {}, REVOCATION_PAGE] });

    const phone = await startPhone();

    expect((await phone.scanCode()).refusal.code).toBe('offline_code_replaced');
  });

  test('a later download resumes from the stored cursor', async () => {
    const phone = await startLinkedPhone({ revocationPages: [REVOCATION_PAGE] });

    await phone.dispatch(refreshOfflineData());

    expect(apiServer.listRequests('GET', '/attendant/revocations').at(-1).query.cursor).toBe('1');
  });

  test('tokens of the old and the new key verify after a rotation', async () => {
    const publicKey = Buffer.from(OTHER_KEY_PAIR.publicKey).toString('hex');
    const publicKeys = [PUBLIC_KEY, { id: 2, publicKey }];
    const phone = await startLinkedPhone({ isOnline: false, publicKeys });
    const newToken = signToken(buildClaims({ keyId: 2 }), OTHER_KEY_PAIR.secretKey);

    expect((await phone.scanCode()).status).toBe('offline');
    expect((await phone.scanCode(buildLiveCode(newToken))).status).toBe('offline');
  });

  test('a removed attendant can no longer verify offline', async () => {
    const phone = await startLinkedPhone();
    apiServer.override('GET', '/attendant/offline-settings', () =>
      respondWithError(403, 'not_attendant'),
    );

    await phone.dispatch(refreshOfflineData());
    phone.setIsOnline(false);

    expect((await phone.scanCode()).status).toBe('refused');
  });
});

describe("the server's answer", () => {
  test.each([
    ['no response', () => HttpResponse.error()],
    ['a server error', () => respondWithError(500, 'server_error')],
    ['a rate limit', () => respondWithError(429, 'too_many_lookups')],
  ])("after %s, the device's check applies", async (_name, resolver) => {
    const phone = await startLinkedPhone();
    apiServer.override('POST', '/redemptions/lookup', resolver);

    expect((await phone.scanCode()).status).toBe('offline');
  });

  test("a refusal overrides the device's check", async () => {
    const phone = await startLinkedPhone({ customerPasses: [] });

    expect((await phone.scanCode()).refusal.code).toBe('pass_code_unknown');
  });

  test('accepts a token that has expired for offline use', async () => {
    const phone = await startLinkedPhone();

    const fill = await phone.scanCode(buildUnusedCode({ issuedAt: FIXED_TIME - 9 * DAY_MS }));

    expect(fill.status).toBe('online');
  });

  test("includes this device's waiting fills", async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    await phone.submitRedemption(150);
    apiServer.override('POST', '/redemptions/sync', () => respondWithError(500, 'server_error'));
    phone.setIsOnline(true);

    expect((await phone.scanCode()).pass.availableDecilitres).toBe(50);
  });

  test('leaves 8 L after 12 L of 20 L whose response was lost', async () => {
    const phone = await startLinkedPhone();
    apiServer.dropNextResponse('POST', '/redemptions/sync');
    await phone.submitRedemption(120);
    await phone.waitForSync();
    await phone.fetchUser();

    expect((await phone.scanCode()).pass.availableDecilitres).toBe(80);
  });
});

describe('no answer in 2 seconds', () => {
  async function scanOnSlowLink({ text, ...data } = {}) {
    const phone = await startLinkedPhone(data);
    const releaseLookup = holdNextLookup();
    return { phone, releaseLookup, fill: await phone.scanCode(text) };
  }

  test.each([
    [1_999, 'checking'],
    [2_000, 'offline'],
  ])('after %i ms the status is %s', async (delayMs, expectedStatus) => {
    const phone = await startLinkedPhone();
    holdNextLookup();
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
    phone.scanCode();

    await jest.advanceTimersByTimeAsync(delayMs);

    expect(phone.getFill().status).toBe(expectedStatus);
  });

  test('the offline limit applies, and a later answer raises it', async () => {
    const { phone, releaseLookup, fill } = await scanOnSlowLink({
      pass: { remainingLitres: '500.0' },
    });

    releaseLookup();

    expect(fill.pass.availableDecilitres).toBe(200);
    await waitFor(() => expect(phone.getFill().pass.availableDecilitres).toBe(5000));
  });

  test('a later, lower balance interrupts the fill', async () => {
    const { phone, releaseLookup } = await scanOnSlowLink({ pass: { remainingLitres: '5.0' } });

    releaseLookup();

    await waitForStatus(phone, 'interrupted');
  });

  test('a later answer opens a voucher that needs a connection', async () => {
    const text = signToken(buildClaims({ deviceKey: undefined, passCap: 0 }));
    const { phone, releaseLookup, fill } = await scanOnSlowLink({ text });

    releaseLookup();

    expect(fill.refusal.code).toBe('offline_not_allowed');
    await waitForStatus(phone, 'online');
  });

  test('a reservation that arrives after the form closed is cancelled', async () => {
    const { phone, releaseLookup, fill } = await scanOnSlowLink();
    phone.dispatch(closeFill());

    releaseLookup();

    await waitFor(() => expect(listCancellations(fill.id)).toHaveLength(2));
  });
});

describe('replays', () => {
  test('the same QR text does not open a second offline fill', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    await phone.submitRedemption(80, PASS_CODE);

    expect((await phone.scanCode(PASS_CODE)).refusal.code).toBe('pass_code_used');
  });

  test('an old token shown again after a sync gains nothing', async () => {
    const phone = await startLinkedPhone();
    await phone.submitRedemption(150);
    await phone.waitForSync();
    phone.setIsOnline(false);

    expect((await phone.scanCode()).pass.availableDecilitres).toBe(50);
  });

  test("a fill by short code counts against the pass's older token", async () => {
    const phone = await startLinkedPhone();
    await phone.dispatch(startTypedFill(SHORT_CODE, () => false));
    await phone.confirmFill(150);
    phone.setIsOnline(false);

    expect((await phone.scanCode()).pass.availableDecilitres).toBe(50);
  });
});

describe('device time', () => {
  test('a clock set back a day does not revive a code, even after a restart', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    shiftDeviceClock(DAY_MS);
    await phone.scanCode();

    shiftDeviceClock(-DAY_MS);
    const restartedPhone = await startPhone();

    expect((await restartedPhone.scanCode()).refusal.code).toBe('pass_code_stale');
  });

  test('a clock 2 hours slow accepts a fresh token and dates the fill within it', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    const issuedAt = FIXED_TIME + 2 * HOUR_MS;
    const text = buildLiveCode(signToken(buildClaims({ issuedAt })), { shownAt: issuedAt });

    expect((await phone.submitRedemption(50, text)).redeemedAt).toBe(issuedAt);
  });

  test('a forged issue time does not move the time', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    const claims = buildClaims({ issuedAt: FIXED_TIME + 9 * DAY_MS });

    await phone.scanCode(buildLiveCode(signToken(claims, OTHER_KEY_PAIR.secretKey)));

    expect((await phone.scanCode()).status).toBe('offline');
  });

  test('a server contact corrects a clock that was set forward', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    shiftDeviceClock(4 * DAY_MS);
    await phone.scanCode();

    phone.setIsOnline(true);
    await phone.dispatch(refreshOfflineData());
    phone.setIsOnline(false);

    expect((await phone.scanCode()).status).toBe('offline');
  });

  test('a clock an hour slow at the scan does not stop a reserved fill', async () => {
    const phone = await startLinkedPhone({
      pass: { lookup: { reservedUntil: getTimeAfter(1.25 * HOUR_MS) } },
    });

    expect(isFillStopped(await phone.scanCode(), FIXED_TIME + HOUR_MS)).toBe(false);
  });

  test('a form confirmed an hour after its scan is dated within the reservation', async () => {
    const phone = await startLinkedPhone({ isOnline: false });
    const { scannedAt } = await phone.scanCode();
    phone.dispatch(timeObserved(scannedAt + HOUR_MS));

    expect((await phone.confirmFill(50)).redeemedAt).toBe(scannedAt + 15 * 60_000);
  });
});

test.each([
  [50, { availableDecilitres: 100, limitedBy: 'owner_cap' }],
  [120, { availableDecilitres: 80, limitedBy: 'balance' }],
])(
  "an unsent fill of %i dL lowers the balance, not the owner's cap",
  async (decilitres, expected) => {
    const lookup = { availableLitres: '10.0', limitedBy: 'owner_cap' };
    const phone = await startLinkedPhone({ pass: { lookup } });
    const record = buildRecord({ attendantId: 'other', stationId: 'other', decilitres });
    await phone.dispatch(updateRecords(() => [record]));

    const { pass } = await phone.scanCode();

    expect(pass).toMatchObject(expected);
  },
);
