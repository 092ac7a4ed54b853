import { GRADES } from '../../constants/grades';
import { calculateCostCents } from '../../utils/money';
import { hasProblem, isQueued, isReversed, sumDispensedDecilitres } from './redemptionRecords';

/** Each fill is rounded, as on the station's statement. Null if one has no price yet. */
function sumCents(records) {
  if (records.some((record) => !record.pricePerLitre)) {
    return null;
  }
  return records.reduce(
    (total, { decilitres, pricePerLitre }) => total + calculateCostCents(decilitres, pricePerLitre),
    0,
  );
}

const sumRecords = (records) => ({
  count: records.length,
  decilitres: sumDispensedDecilitres(records),
  cents: sumCents(records),
});

/**
 * Summarizes one attendant's `records` at a station from `startsAt` until before `endsAt`. The
 * totals include queued and conflicting fills, because their fuel left the pump. Like the manager's
 * sales, they omit an unreadable item until an operator records it. The lists are newest first,
 * and `problems` and `queued` also hold the fills of other periods.
 */
export function summarizePeriod(records, { stationId, startsAt, endsAt }) {
  const sortedRecords = [...records].sort((first, second) => second.redeemedAt - first.redeemedAt);
  const periodRecords = sortedRecords.filter(
    (record) =>
      record.stationId === stationId && record.redeemedAt >= startsAt && record.redeemedAt < endsAt,
  );
  const dispensedRecords = periodRecords.filter(
    (record) => !isReversed(record) && !record.isUnreadable,
  );

  return {
    problems: sortedRecords.filter(hasProblem),
    queued: sortedRecords.filter(isQueued),
    synced: periodRecords.filter((record) => !isQueued(record) && !hasProblem(record)),
    total: sumRecords(dispensedRecords),
    gradeTotals: GRADES.map((grade) => ({
      grade,
      ...sumRecords(dispensedRecords.filter((record) => record.grade === grade)),
    })),
    queuedCount: dispensedRecords.filter(isQueued).length,
    problemCount: dispensedRecords.filter(hasProblem).length,
  };
}
