import { i18n } from '../../locales/i18n';
import { formatDate, formatWeekdayDate } from '../../utils/dates';
import { formatVolume } from '../../utils/litres';
import { formatAmount, formatMoney, toCents } from '../../utils/money';
import { formatPhone } from '../../utils/phone';

const getManagerText = (key, values) => i18n.t(key, { ns: 'manager', ...values });

/** An attendant need not have set a name. */
export function formatAttendantName({ attendantName, attendantPhoneEnding: digits }) {
  return (
    attendantName || getManagerText(digits ? 'attendantByPhone' : 'unnamedAttendant', { digits })
  );
}

export const formatMemberName = ({ name, phone }) => name || formatPhone(phone);

/** A total's `amount` leaves out its unpriced fills, so with any of them it is only a minimum. */
export function formatSalesAmount({ amount, fillCount, unpricedFillCount }) {
  if (!unpricedFillCount) {
    return formatAmount(amount);
  }
  const key = unpricedFillCount === fillCount ? 'sales.noPrice' : 'sales.minimumAmount';
  return getManagerText(key, { amount: formatAmount(amount) });
}

/** '4 to 10 Jan 2027', or '28 Dec 2026 to 3 Jan 2027' across two months. */
export function formatWeek({ weekStart, lastDay }) {
  const isOneMonth = weekStart.slice(0, 7) === lastDay.slice(0, 7);
  const first = isOneMonth ? Number(weekStart.slice(8)) : formatDate(weekStart);
  return getManagerText('payouts.week', { first, last: formatDate(lastDay) });
}

/** 'Due Wed 13 Jan', 'Paid 13 Jan 2027', or that a negative total is carried or settled. */
export function formatPayoutState({ state, amountDue, dueOn, paidAt }) {
  if (state === 'paid' && Number(amountDue) < 0) {
    return getManagerText('payouts.states.settled', { date: formatDate(paidAt) });
  }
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

/** '0.40' -> '-$0.40'. Unlike negation, the subtraction never gives -0. */
export const formatDeduction = (amount) => formatMoney(0 - toCents(amount));
