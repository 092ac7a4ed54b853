import {
  getConflictOutcome,
  isConflict,
  isQueued,
} from '../../features/Attendant/redemptionRecords';
import { formatTime } from '../../utils/dates';
import { formatLitres } from '../../utils/litres';

export function describeGrade(t, { grade }) {
  return t(grade ? `grades.${grade}` : 'fill.unknownGrade');
}

export function describeVehicle(t, { driverPlate }) {
  return driverPlate && t('record.plate', { plate: driverPlate });
}

function describeQueuedStatus(t, { reversedAt, correctedAt }) {
  if (reversedAt) {
    return t('fill.statuses.reversalQueued');
  }
  return t(correctedAt ? 'fill.statuses.correctionQueued' : 'fill.statuses.queued');
}

export function describeStatus(t, record) {
  if (isQueued(record)) {
    return describeQueuedStatus(t, record);
  }
  if (isConflict(record)) {
    return t(`fill.conflictStatuses.${getConflictOutcome(record)}`);
  }
  return record.changeRefusal
    ? t('fill.statuses.changeRefused')
    : t(`fill.statuses.${record.status}`, { time: formatTime(record.syncedAt) });
}

export function describeProblem(t, record) {
  const isUnderReview = isConflict(record) && ['open', 'held'].includes(getConflictOutcome(record));
  return t(isUnderReview ? 'result.underReview' : 'result.conflict');
}

export function describeReversal(t, record) {
  const litres = formatLitres(record.decilitres);
  return t('reversal.title', { litres, grade: describeGrade(t, record) });
}

/** Only litres that the station is not paid for are a danger. */
export function getProblemTone(record) {
  return ['declined', 'partly_paid'].includes(getConflictOutcome(record)) ? 'danger' : 'warning';
}
