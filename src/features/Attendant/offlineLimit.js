import { isQueued, sumDispensedDecilitres } from './redemptionRecords';

/** Bounds the stored queue, whatever the station's limit in litres. */
export const MAX_QUEUE_LENGTH = 1000;

/**
 * Returns the decilitres that this device may still dispense offline on a token, and the limit
 * that decides it. `records` holds the redemptions of every attendant who used the device.
 * @param {{claims: import('../PassCodes/tokenFormat').TokenClaims, maxUnsyncedDecilitres: number,
 *   records: import('./redemptionRecords').RedemptionRecord[]}} input
 * @returns {{decilitres: number, limitedBy: 'token' | 'device'}}
 */
export function calculateOfflineLimit({ claims, records, maxUnsyncedDecilitres }) {
  const queue = records.filter(isQueued);
  // The caps already exclude whatever the server recorded before it issued the token.
  const counted = records.filter(
    (record) => isQueued(record) || record.syncedAt >= claims.issuedAt,
  );
  const passRecords = counted.filter(({ passId }) => passId === claims.passId);
  const ownerRecords = counted.filter(
    ({ ownerHash, grade }) => ownerHash === claims.ownerHash && grade === claims.grade,
  );

  const tokenLimit = Math.min(
    claims.passCap - sumDispensedDecilitres(passRecords),
    claims.ownerCap - sumDispensedDecilitres(ownerRecords),
  );
  const deviceLimit =
    queue.length < MAX_QUEUE_LENGTH ? maxUnsyncedDecilitres - sumDispensedDecilitres(queue) : 0;

  return {
    decilitres: Math.max(0, Math.min(tokenLimit, deviceLimit)),
    limitedBy: deviceLimit < tokenLimit ? 'device' : 'token',
  };
}
