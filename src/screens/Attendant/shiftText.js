import { TODAY_ID } from '../../features/Attendant/useShift';
import { formatDateTime, formatRelativeDay, formatTime } from '../../utils/dates';
import { formatLitres } from '../../utils/litres';
import { formatMoney } from '../../utils/money';

/** 'Shift since 06:00', 'Yesterday, 22:00 to 06:00' or 'Today' */
export function describePeriod(t, { id, startsAt, endsAt, isOpen }, now) {
  if (id === TODAY_ID) {
    return t('shift.today');
  }
  const start = formatTime(startsAt);
  return isOpen
    ? t('shift.openPeriod', { start })
    : t('shift.closedPeriod', {
        day: formatRelativeDay(startsAt, now),
        start,
        end: formatTime(endsAt),
      });
}

/** 'Diesel: 42.5 L, $64.60' */
export function describeTotal(label, { decilitres, cents }) {
  const amounts = [formatLitres(decilitres), cents !== null && formatMoney(cents)];
  return `${label}: ${amounts.filter(Boolean).join(', ')}`;
}

/** The message that an attendant sends to the station's manager. */
export function buildSummaryText(t, { user, period, summary, now }) {
  const { total, gradeTotals, queuedCount, problemCount } = summary;
  return [
    t('shift.share.title', { station: user.stationName }),
    user.displayName,
    t('shift.share.period', {
      start: formatDateTime(period.startsAt),
      end: formatDateTime(Math.min(period.endsAt, now)),
    }),
    ...gradeTotals.map((gradeTotal) => describeTotal(t(`grades.${gradeTotal.grade}`), gradeTotal)),
    describeTotal(t('shift.count', { count: total.count }), total),
    queuedCount > 0 && t('queue.waiting', { count: queuedCount }),
    problemCount > 0 && t('queue.conflicts', { count: problemCount }),
  ]
    .filter(Boolean)
    .join('\n');
}
