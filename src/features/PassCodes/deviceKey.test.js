import { waitFor } from '@testing-library/react-native';

import { buildPass, FIXED_TIME } from '../../../dev/api/fixtures';
import { buildClaims, DEVICE_KEY, signToken } from '../../../dev/api/offlineTokens';
import { respondWithError } from '../../../dev/api/responses';
import { apiServer } from '../../../dev/testing/apiServer';
import { TOKEN } from '../../../dev/testing/attendant';
import { startTestStore } from '../../../dev/testing/startTestStore';
import { authApi } from '../../services/Auth/authApi';
import { signedIn, signedOut } from '../../state/sessionSlice';
import { loadDeviceKey, registerDeviceKey } from './deviceKey';
import { buildOwnerCodes } from './ownerCodes';

const listRegisteredKeys = () =>
  apiServer.listRequests('PUT', '/auth/device-key').map(({ body }) => body.publicKey);

describe('the device key', () => {
  test('is new for each sign-in, and is stored with its secret', async () => {
    const { store, device } = await startTestStore();

    store.dispatch(signedIn(apiServer.database));
    store.dispatch(authApi.endpoints.getMe.initiate());

    await waitFor(async () =>
      expect((await loadDeviceKey(device.secureStore)).key).toMatchObject({
        publicKey: listRegisteredKeys()[0],
        shortCodeSecret: DEVICE_KEY.shortCodeSecret,
      }),
    );
    expect(listRegisteredKeys()).not.toContain(DEVICE_KEY.publicKey);
  });

  test('is missing if its stored value is corrupt', async () => {
    const { device } = await startTestStore();
    await device.secureStore.setItem('deviceKey', '{"publicKey');

    expect((await loadDeviceKey(device.secureStore)).key).toBeNull();
  });

  test('is erased at sign-out', async () => {
    const { store, device } = await startTestStore();

    store.dispatch(signedOut());

    expect((await loadDeviceKey(device.secureStore)).key).toBeNull();
  });

  test('is replaced if the server knows it from another session', async () => {
    const { store } = await startTestStore();
    const refuseKey = () => respondWithError(409, 'device_key_unusable');
    apiServer.override('PUT', '/auth/device-key', refuseKey, { once: true });

    await store.dispatch(registerDeviceKey());

    expect(new Set(listRegisteredKeys()).size).toBe(2);
  });
});

describe("the owner's codes", () => {
  const minute = FIXED_TIME / 60_000;
  const pass = buildPass({ offlineToken: TOKEN, shortCodeMinute: minute });
  const buildCodes = (passOverrides, options) =>
    buildOwnerCodes(
      { ...pass, ...passOverrides },
      { deviceKey: DEVICE_KEY, limit: null, now: FIXED_TIME, ...options },
    );

  test('the short code changes with the minute', () => {
    expect(buildCodes({}, { now: FIXED_TIME + 60_000 }).shortCode).not.toBe(buildCodes().shortCode);
  });

  test("after a fill, the short code is the next minute's", () => {
    expect(buildCodes({ shortCodeMinute: minute + 1 }).shortCode).toBe(
      buildCodes({}, { now: FIXED_TIME + 60_000 }).shortCode,
    );
  });

  test('an expired version 1 token gives no code', () => {
    const offlineToken = signToken(buildClaims({ deviceKey: undefined }));

    expect(buildCodes({ offlineToken }, { now: Date.parse(pass.offlineValidUntil) })).toBeNull();
  });

  test("a token that names another phone's key gives no code", () => {
    expect(buildCodes({}, { deviceKey: { ...DEVICE_KEY, publicKey: '00' } })).toBeNull();
  });
});
