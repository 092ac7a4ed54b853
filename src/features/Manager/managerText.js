import { i18n } from '../../locales/i18n';
import { formatDate, formatWeekdayDate } from '../../utils/dates';
import { formatVolume } from '../../utils/litres';

const getManagerText = (key, values) => i18n.t(key, { ns: 'manager', ...values });

/** An attendant need not have set a name. */
export const formatAttendantName = (name) => name || getManagerText('unnamedAttendant');

/** '4 to 10 Jan 2027', or '28 Dec 2026 to 3 Jan 2027' across two months. */
export function formatWeek({ weekStart, lastDay }) {
  const isOneMonth = weekStart.slice(0, 7) === lastDay.slice(0, 7);
  const first = isOneMonth ? Number(weekStart.slice(8)) : formatDate(weekStart);
  return getManagerText('payouts.week', { first, last: formatDate(lastDay) });
}

/** 'Due Wed 13 Jan', 'Paid 13 Jan 2027', or that a negative total is carried forward. */
export function formatPayoutState({ state, dueOn, paidAt }) {
  if (state === 'due' && dueOn) {
    return getManagerText('payouts.states.dueOn', { date: formatWeekdayDate(dueOn) });
  }
  return getManagerText(`payouts.states.${state}`, { date: paidAt && formatDate(paidAt) });
}

/** The grade is empty when the fill's code was unreadable. */
export function formatFillTitle(litres, grade) {
  return [formatVolume(litres), grade && getManagerText(`grades.${grade}`)]
    .filter(Boolean)
    .join(' ');
}
