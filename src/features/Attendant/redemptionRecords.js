import { toDecilitres, toLitresString } from '../../utils/litres';
import { TOKEN_LIFETIME_MS } from './tokenFormat';

const REVERSAL_PERIOD_MS = 15 * 60 * 1000;
const CONFLICT_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * A redemption as the device stores it. Times are epoch milliseconds on the server's clock.
 * @typedef {object} RedemptionRecord
 * @property {string} id
 * @property {string} attendantId
 * @property {string} stationId
 * @property {string} [passCode] Kept only while the record can still be sent.
 * @property {string} passId
 * @property {string} ownerHash
 * @property {string} grade
 * @property {number} decilitres
 * @property {'online' | 'offline'} mode
 * @property {'queued' | 'accepted' | 'rejected_conflict' | 'reversed'} status
 * @property {number} redeemedAt
 * @property {number} [reversedAt] Set from a reversal on this device until the server has it.
 * @property {number} [syncedAt]
 * @property {string} [conflictReason]
 * @property {string} [resolution]
 * @property {boolean} [isConflictSeen]
 */

export const isQueued = (record) => record.status === 'queued';
export const isConflict = (record) => record.status === 'rejected_conflict';
export const isReversed = (record) => record.status === 'reversed' || Boolean(record.reversedAt);

export function isReversible(record, now) {
  return !isReversed(record) && now - record.redeemedAt <= REVERSAL_PERIOD_MS;
}

export function sumDispensedDecilitres(records) {
  return records.reduce((total, record) => total + (isReversed(record) ? 0 : record.decilitres), 0);
}

/** Merges the server's `result` for a redemption into its record. */
export function applyResult(record, { status, syncedAt, conflictReason, resolution }) {
  return {
    ...record,
    status,
    syncedAt: Date.parse(syncedAt),
    conflictReason,
    resolution,
    reversedAt: undefined,
  };
}

/** Converts one of the API's redemptions. */
export function toRecord(redemption) {
  const { id, grade, litres, redeemedAt } = redemption;
  const record = {
    id,
    grade,
    decilitres: toDecilitres(litres),
    redeemedAt: Date.parse(redeemedAt),
  };
  return applyResult(record, redemption);
}

export function toSyncItem({ id, passCode, decilitres, mode, stationId, redeemedAt, reversedAt }) {
  return {
    id,
    passCode,
    litres: toLitresString(decilitres),
    mode,
    stationId,
    redeemedAt: new Date(redeemedAt).toISOString(),
    reversedAt: reversedAt ? new Date(reversedAt).toISOString() : null,
  };
}

function isRetained(record, serverTime) {
  // Every token issued before the sync has expired after one lifetime, so no cap needs the record.
  const retentionMs = isConflict(record) ? CONFLICT_RETENTION_MS : TOKEN_LIFETIME_MS;
  return isQueued(record) || serverTime - record.syncedAt <= retentionMs;
}

/** Drops the records and pass codes that are no longer needed at `serverTime`. */
export function pruneRecords(records, serverTime) {
  return records
    .filter((record) => isRetained(record, serverTime))
    .map((record) =>
      isQueued(record) || isReversible(record, serverTime)
        ? record
        : { ...record, passCode: undefined },
    );
}
