import { selectClockOffsetMs } from '../../state/clockSlice';
import { selectDeviceKey } from './deviceKeySlice';
import { encodeLiveCode } from './liveCodeFormat';
import { buildShortCode } from './shortCodeFormat';
import { decodeToken } from './tokenFormat';

const MINUTE_MS = 60_000;

/** The public key that the pass's token names. A version 1 token has none. */
export const getTokenDeviceKey = ({ offlineToken }) =>
  decodeToken(offlineToken ?? '')?.claims.deviceKey;

/**
 * The codes that this phone shows for an active `pass` at `now`, with at most `limit` decilitres.
 * @param {import('../../services/endpointTypes').Schemas['Pass']} pass
 * @param {{deviceKey: import('./deviceKeySlice').DeviceKey | null, limit: number | null,
 *   now: number}} options
 * @returns {{qrText: string, shortCode: string, isLive: boolean} | null} Null until the phone has
 *   a token that names its key.
 */
export function buildOwnerCodes(pass, { deviceKey, limit, now }) {
  const { id: passId, offlineToken, shortCode, shortCodeMinute } = pass;
  if (!offlineToken) {
    return null;
  }
  const tokenKey = getTokenDeviceKey(pass);
  if (!tokenKey) {
    // A version 1 token is the whole QR text: a voucher's, or one cached before the upgrade.
    return { qrText: offlineToken, shortCode, isLive: false };
  }
  if (tokenKey !== deviceKey?.publicKey || !deviceKey.shortCodeSecret) {
    return null;
  }
  const { secretKey, shortCodeSecret: secret } = deviceKey;
  // A fill by short code uses up its minute, and the server then names a later one.
  const minute = Math.max(Math.floor(now / MINUTE_MS), shortCodeMinute);
  return {
    qrText: encodeLiveCode(offlineToken, { shownAt: now, limit, secretKey }),
    shortCode: buildShortCode(shortCode, { secret, passId, minute, limit }),
    isLive: true,
  };
}

/** A thunk that returns the codes of `buildOwnerCodes` for the server's current time. */
export const createOwnerCodes = (pass, limit) => (_dispatch, getState) =>
  buildOwnerCodes(pass, {
    deviceKey: selectDeviceKey(getState()),
    limit,
    now: Date.now() + selectClockOffsetMs(getState()),
  });
