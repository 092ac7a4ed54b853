// A month is its key, such as '2027-01'.
import { toDayKey } from '../../utils/dates';

const CHART_MONTH_COUNT = 6;

const createFormat = (options) => new Intl.DateTimeFormat('en-US', { timeZone: 'UTC', ...options });
const longFormat = createFormat({ month: 'long', year: 'numeric' });
const shortFormat = createFormat({ month: 'short' });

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
  return longFormat.format(toDate(month));
}

/** 'Jan' */
export function formatShortMonth(month) {
  return shortFormat.format(toDate(month));
}
