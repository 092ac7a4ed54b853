import { DAY_MS } from '../../constants/durations';
import { toDecilitres, toLitresString } from '../../utils/litres';
import { TOKEN_LIFETIME_MS } from '../PassCodes/tokenFormat';

const CHANGE_PERIOD_MS = 15 * 60 * 1000;
const CONFLICT_RETENTION_MS = 7 * DAY_MS;

/**
 * A redemption as the device stores it. Times are epoch milliseconds on the server's clock.
 * @typedef {object} RedemptionRecord
 * @property {string} id
 * @property {string} attendantId
 * @property {string} stationId
 * @property {string} passId
 * @property {string} ownerHash
 * @property {string} grade
 * @property {number} decilitres
 * @property {'online' | 'offline'} mode
 * @property {'queued' | 'accepted' | 'rejected_conflict' | 'reversed'} status
 * @property {number} redeemedAt
 * @property {string} [pricePerLitre]
 *
 * Only on the device that recorded it:
 * @property {string} [passCode] Kept only while the record can still be sent.
 * @property {number} [scannedAt]
 * @property {number} [shownAt] With `passId`, it identifies the QR code that the fill used up.
 * @property {number} [maxDecilitres] The limit at the scan, which also bounds a correction.
 * @property {number} [passDecilitres] The balance or offline limit at the scan, for all later fills too.
 * @property {number} [odometerKm]
 * @property {number} [reversedAt] Set from a reversal until the server has answered it.
 * @property {number} [correctedAt] Set from a correction until the server has answered it.
 *
 * From the server:
 * @property {number} [syncedAt]
 * @property {number} [remainingDecilitres] The pass's balance after the fill.
 * @property {number} [payableDecilitres]
 * @property {number} [heldDecilitres] What waits for Finance's decision.
 * @property {boolean} [isUnreadable] The server stored the item for review, and not as a fill.
 * @property {string} [conflictReason]
 * @property {string} [resolution]
 * @property {string} [changeRefusal] The error code that refused a reversal or correction.
 * @property {boolean} [isConflictSeen] The attendant has seen the current outcome.
 */

export const isQueued = (record) => record.status === 'queued';
export const isConflict = (record) => record.status === 'rejected_conflict';
export const isReversed = (record) => record.status === 'reversed' || Boolean(record.reversedAt);
export const hasProblem = (record) => isConflict(record) || Boolean(record.changeRefusal);

/** True while the attendant can still correct or reverse the fill. */
export function isChangeable(record, now) {
  return !isReversed(record) && !record.isUnreadable && now - record.redeemedAt <= CHANGE_PERIOD_MS;
}

export function sumDispensedDecilitres(records) {
  return records.reduce((total, record) => total + (isReversed(record) ? 0 : record.decilitres), 0);
}

/**
 * Whether the station is paid for a conflict.
 * @returns {'open' | 'held' | 'charged' | 'written_off' | 'partly_paid' | 'declined'}
 */
export function getConflictOutcome({ resolution, decilitres, payableDecilitres, heldDecilitres }) {
  if (heldDecilitres > 0) {
    return 'held';
  }
  if (resolution && payableDecilitres < decilitres) {
    return payableDecilitres > 0 ? 'partly_paid' : 'declined';
  }
  return resolution || 'open';
}

/** The same text as on the customer's receipt. */
export const formatReference = ({ id }) => `ZD-${id.slice(0, 8).toUpperCase()}`;

const readDecilitres = (litres) => (litres ? toDecilitres(litres) : undefined);

/** An item that the server stored for review has no figures. */
const isUnreadableResult = (result) => result.litres === null;

/** A refusal applies until an operator changes the fill, and never to a reversed one. */
function findChangeRefusal(record, result) {
  if (result.status === 'reversed') {
    return undefined;
  }
  // The server has no fill to reverse, and an operator can still record the item.
  if (isUnreadableResult(result) && record.reversedAt) {
    return result.conflictReason;
  }
  const isUnchanged = readDecilitres(result.litres) === record.decilitres;
  return result.changeRefusal || (isUnchanged ? record.changeRefusal : undefined);
}

/** Merges the server's `result` for a redemption into its record. */
export function applyResult(record, result) {
  const updatedRecord = {
    ...record,
    status: result.status,
    syncedAt: Date.parse(result.syncedAt),
    isUnreadable: isUnreadableResult(result),
    decilitres: readDecilitres(result.litres) ?? record.decilitres,
    grade: result.grade || record.grade,
    pricePerLitre: result.pricePerLitre ?? record.pricePerLitre,
    remainingDecilitres: readDecilitres(result.remainingLitres),
    payableDecilitres: readDecilitres(result.payableLitres),
    heldDecilitres: readDecilitres(result.heldLitres),
    conflictReason: result.conflictReason,
    resolution: result.resolution,
    changeRefusal: findChangeRefusal(record, result),
    reversedAt: undefined,
    correctedAt: undefined,
  };
  const isOutcomeUnchanged = getConflictOutcome(updatedRecord) === getConflictOutcome(record);
  return { ...updatedRecord, isConflictSeen: record.isConflictSeen && isOutcomeUnchanged };
}

/** Converts one of the API's redemptions. */
export function toRecord(redemption) {
  const { id, attendantId, stationId, passId, ownerHash, grade, mode } = redemption;
  const redeemedAt = Date.parse(redemption.redeemedAt);
  const record = { id, attendantId, stationId, passId, ownerHash, grade, mode, redeemedAt };
  return applyResult(record, redemption);
}

const toTimestamp = (time) => (time ? new Date(time).toISOString() : undefined);

export function toSyncItem(record) {
  const { id, attendantId, stationId, passCode, mode, odometerKm } = record;
  return {
    id,
    attendantId,
    stationId,
    passCode,
    litres: toLitresString(record.decilitres),
    mode,
    odometerKm,
    scannedAt: toTimestamp(record.scannedAt),
    redeemedAt: toTimestamp(record.redeemedAt),
    reversedAt: toTimestamp(record.reversedAt),
    correctedAt: toTimestamp(record.correctedAt),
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
      isQueued(record) || isChangeable(record, serverTime)
        ? record
        : { ...record, passCode: undefined },
    );
}
