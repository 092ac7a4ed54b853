import { GRADES } from '../../constants/grades';
import {
  isConflict,
  isQueued,
  isReversed,
  sumDispensedDecilitres,
  toRecord,
} from './redemptionRecords';

/** The server's row wins, as an operator can change it, unless the device knows something newer. */
function mergeRecords(deviceRecords, serverRedemptions) {
  const recordsById = new Map(serverRedemptions.map((row) => [row.id, toRecord(row)]));
  for (const record of deviceRecords) {
    if (!recordsById.has(record.id) || isQueued(record) || isReversed(record)) {
      recordsById.set(record.id, record);
    }
  }
  return [...recordsById.values()].sort((first, second) => second.redeemedAt - first.redeemedAt);
}

/**
 * Summarizes one attendant's day, newest first. `queued` and `conflicts` include earlier days.
 * The totals include queued and conflicting redemptions, because their fuel left the pump.
 */
export function summarizeShift({ deviceRecords, serverRedemptions, stationId, startOfDay }) {
  const stationRecords = deviceRecords.filter(
    (record) => record.stationId === stationId || isQueued(record) || isConflict(record),
  );
  const records = mergeRecords(stationRecords, serverRedemptions);
  const todaysRecords = records.filter(({ redeemedAt }) => redeemedAt >= startOfDay);

  return {
    queued: records.filter(isQueued),
    conflicts: records.filter(isConflict),
    synced: todaysRecords.filter((record) => !isQueued(record) && !isConflict(record)),
    redemptionCount: todaysRecords.filter((record) => !isReversed(record)).length,
    totalDecilitres: sumDispensedDecilitres(todaysRecords),
    gradeTotals: GRADES.map((grade) => ({
      grade,
      decilitres: sumDispensedDecilitres(todaysRecords.filter((record) => record.grade === grade)),
    })),
  };
}
