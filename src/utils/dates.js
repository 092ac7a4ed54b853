// Every `time` parameter is an ISO 8601 string or epoch milliseconds. Days are those of Harare.
import { DAY_MS, HOUR_MS } from '../constants/durations';
import { i18n } from '../locales/i18n';

// Harare has no daylight saving time. Intl is not used: on Hermes each call crosses into the
// platform's formatter, which is slow in a list and on iOS can follow the 12-hour setting.
const HARARE_OFFSET_MS = 2 * HOUR_MS;

/** A date whose UTC fields are Harare's date and time. */
const toHarareDate = (time) => new Date(new Date(time).getTime() + HARARE_OFFSET_MS);

/** The epoch milliseconds of the midnight before `time`, which is also epoch milliseconds. */
export function getStartOfDay(time) {
  return time - ((time + HARARE_OFFSET_MS) % DAY_MS);
}

/** '2027-01-10' */
export function toDayKey(time) {
  return toHarareDate(time).toISOString().slice(0, 10);
}

// The names come from the locale files because a phone's Intl data may lack Shona and Ndebele.
function formatDayAndMonth(time) {
  const date = toHarareDate(time);
  return `${date.getUTCDate()} ${i18n.t(`dates.shortMonths.${date.getUTCMonth() + 1}`)}`;
}

/** '10 Jan 2027' */
export function formatDate(time) {
  return `${formatDayAndMonth(time)} ${toHarareDate(time).getUTCFullYear()}`;
}

/** '09:41' */
export function formatTime(time) {
  return toHarareDate(time).toISOString().slice(11, 16);
}

/** False when the phone's clock shows another time than Harare's. */
export function isOnHarareTime() {
  return new Date().getTimezoneOffset() * 60 * 1000 === -HARARE_OFFSET_MS;
}

/** '09:41', or '09:41 Harare time' on a phone in another zone. */
export function formatZonedTime(time) {
  return isOnHarareTime()
    ? formatTime(time)
    : i18n.t('dates.harareTime', { time: formatTime(time) });
}

/** '10 Jan 2027, 09:41', with the zone as in `formatZonedTime`. */
export function formatDateTime(time) {
  return `${formatDate(time)}, ${formatZonedTime(time)}`;
}

/** 'Wed 13 Jan' */
export function formatWeekdayDate(time) {
  const weekdayIndex = toHarareDate(time).getUTCDay();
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
  const isSameYear = toHarareDate(time).getUTCFullYear() === toHarareDate(now).getUTCFullYear();
  return isSameYear ? formatWeekdayDate(time) : formatDate(time);
}

/** 'Today, 08:12', with the zone as in `formatZonedTime`. */
export function formatRelativeDateTime(time, now) {
  return `${formatRelativeDay(time, now)}, ${formatZonedTime(time)}`;
}

/** 582 -> '9:42' */
export function formatCountdown(totalSeconds) {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** 'morning', 'afternoon' or 'evening' */
export function getDayPeriod(time) {
  const hour = toHarareDate(time).getUTCHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}
