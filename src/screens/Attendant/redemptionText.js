import { isConflict, isQueued } from '../../features/Attendant/redemptionRecords';
import { formatTime } from '../../utils/dates';
import { formatLitres } from '../../utils/litres';

export function describeGrade(t, { grade }) {
  return t(grade ? `grades.${grade}` : 'fill.unknownGrade');
}

export function describeStatus(t, record) {
  if (isQueued(record)) {
    return t(record.reversedAt ? 'fill.statuses.reversalQueued' : 'fill.statuses.queued');
  }
  if (isConflict(record)) {
    return t(`fill.conflictStatuses.${record.resolution || 'open'}`);
  }
  return t(`fill.statuses.${record.status}`, { time: formatTime(record.syncedAt) });
}

export function describeReversal(t, record) {
  const litres = formatLitres(record.decilitres);
  return t('reversal.title', { litres, grade: describeGrade(t, record) });
}

/** Only a conflict that the station is not paid for is a danger. */
export function getConflictTone({ resolution }) {
  return resolution === 'declined' ? 'danger' : 'warning';
}
