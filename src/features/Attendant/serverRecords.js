// The server's list has the attendant's fills from other phones, and what operators changed.
import { applyResult, isQueued, toRecord } from './redemptionRecords';

const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));

/**
 * Merges the API's `redemptions` into the device's `records`. The device knows better about a
 * record that is queued, or that changed since `recordsAtRequest`.
 */
export function mergeServerRecords(records, { redemptions, recordsAtRequest }) {
  const recordsById = indexById(records);
  const earlierRecordsById = indexById(recordsAtRequest);
  const isUnchanged = (record) =>
    JSON.stringify(record) === JSON.stringify(earlierRecordsById.get(record.id));

  for (const redemption of redemptions) {
    const record = recordsById.get(redemption.id);
    if (!record) {
      recordsById.set(redemption.id, toRecord(redemption));
    } else if (!isQueued(record) && isUnchanged(record)) {
      recordsById.set(record.id, applyResult(record, redemption));
    }
  }
  return [...recordsById.values()];
}
