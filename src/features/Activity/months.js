// A month is its key, such as '2027-01'.
import { i18n } from '../../locales/i18n';
import { toDayKey } from '../../utils/dates';

const CHART_MONTH_COUNT = 6;

const toDate = (month) => new Date(`${month}-01T00:00:00Z`);

/** The month of `time` in Harare. */
export function toMonth(time) {
  return toDayKey(time).slice(0, 7);
}

export function addMonths(month, monthCount) {
  const date = toDate(month);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

/** The last month of the chart that is `monthsAgo` back. The chart moves six months at a time. */
export function getLastChartMonth(currentMonth, monthsAgo) {
  return addMonths(currentMonth, -(monthsAgo - (monthsAgo % CHART_MONTH_COUNT)));
}

/** 'January 2027' */
export function formatMonth(month) {
  const [year, monthNumber] = month.split('-').map(Number);
  return `${i18n.t(`dates.months.${monthNumber}`)} ${year}`;
}

/** 'Jan' */
export function formatShortMonth(month) {
  const [, monthNumber] = month.split('-').map(Number);
  return i18n.t(`dates.shortMonths.${monthNumber}`);
}
