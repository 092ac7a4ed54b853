// Every `time` parameter is an ISO 8601 string or epoch milliseconds. Days are those of Harare.
import { i18n } from '../locales/i18n';

const DAY_MS = 24 * 60 * 60 * 1000;

function createPartsReader(options) {
  const format = new Intl.DateTimeFormat('en-US', { timeZone: 'Africa/Harare', ...options });
  return (time) =>
    Object.fromEntries(format.formatToParts(new Date(time)).map((part) => [part.type, part.value]));
}

const readDateParts = createPartsReader({ day: '2-digit', month: '2-digit', year: 'numeric' });
const readTimeParts = createPartsReader({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

/** '2027-01-10' */
export function toDayKey(time) {
  const { year, month, day } = readDateParts(time);
  return `${year}-${month}-${day}`;
}

// The names come from the locale files because a phone's Intl data may lack Shona and Ndebele.
function formatDayAndMonth(time) {
  const { day, month } = readDateParts(time);
  return `${Number(day)} ${i18n.t(`dates.shortMonths.${Number(month)}`)}`;
}

/** '10 Jan 2027' */
export function formatDate(time) {
  return `${formatDayAndMonth(time)} ${readDateParts(time).year}`;
}

/** '09:41' */
export function formatTime(time) {
  const { hour, minute } = readTimeParts(time);
  return `${hour}:${minute}`;
}

/** '10 Jan 2027, 09:41' */
export function formatDateTime(time) {
  return `${formatDate(time)}, ${formatTime(time)}`;
}

/** 'Wed 13 Jan' */
export function formatWeekdayDate(time) {
  const weekdayIndex = new Date(toDayKey(time)).getUTCDay();
  return `${i18n.t(`dates.shortWeekdays.${weekdayIndex}`)} ${formatDayAndMonth(time)}`;
}

/** 'Today', 'Yesterday', 'Fri 8 Jan', or '8 Jan 2026' in another year. `now` is epoch milliseconds. */
export function formatRelativeDay(time, now) {
  const dayKey = toDayKey(time);
  if (dayKey === toDayKey(now)) {
    return i18n.t('dates.today');
  }
  if (dayKey === toDayKey(now - DAY_MS)) {
    return i18n.t('dates.yesterday');
  }
  const isSameYear = readDateParts(time).year === readDateParts(now).year;
  return isSameYear ? formatWeekdayDate(time) : formatDate(time);
}

/** 'Today, 08:12' */
export function formatRelativeDateTime(time, now) {
  return `${formatRelativeDay(time, now)}, ${formatTime(time)}`;
}

/** 582 -> '9:42' */
export function formatCountdown(totalSeconds) {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** 'morning', 'afternoon' or 'evening' */
export function getDayPeriod(time) {
  const hour = Number(readTimeParts(time).hour);
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}
