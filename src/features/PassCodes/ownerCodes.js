import { MINUTE_MS } from '../../constants/durations';
import { selectClockOffsetMs } from '../../state/clockSlice';
import { selectDeviceKey } from './deviceKeySlice';
import { encodeLiveCode } from './liveCodeFormat';
import { buildShortCode } from './shortCodeFormat';
import { decodeToken } from './tokenFormat';

/**
 * Which codes this phone can show for an active `pass` at `now`. A 'static' one is a version 1
 * token: a voucher's, or one that was cached before the upgrade.
 * @returns {'live' | 'static' | null} Null until the phone has a token that names its key.
 */
export function getCodeKind({ offlineToken, offlineValidUntil }, { deviceKey, now }) {
  if (!offlineToken) {
    return null;
  }
  const tokenKey = decodeToken(offlineToken)?.claims.deviceKey;
  if (!tokenKey) {
    return Date.parse(offlineValidUntil) > now ? 'static' : null;
  }
  return tokenKey === deviceKey?.publicKey && deviceKey.shortCodeSecret ? 'live' : null;
}

/**
 * The codes that this phone shows for an active `pass` at `now`, with at most `limit` decilitres.
 * @param {import('../../services/endpointTypes').Schemas['Pass']} pass
 * @param {{deviceKey: import('./deviceKeySlice').DeviceKey | null, limit: number | null,
 *   now: number}} options
 * @returns {{qrText: string, shortCode: string | null, isLive: boolean} | null}
 */
export function buildOwnerCodes(pass, { deviceKey, limit, now }) {
  const { id: passId, offlineToken, shortCode, shortCodeMinute } = pass;
  const kind = getCodeKind(pass, { deviceKey, now });
  if (kind === null) {
    return null;
  }
  if (kind === 'static') {
    return { qrText: offlineToken, shortCode, isLive: false };
  }
  const { secretKey, shortCodeSecret: secret } = deviceKey;
  // A fill uses up the short codes of its minute, and the server then names a later minute.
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
