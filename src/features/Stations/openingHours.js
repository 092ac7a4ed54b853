import { formatTime } from '../../utils/dates';

/** `hours` is the API's '24 hours' or '06:00-22:00'. `changesAt` is undefined if it never closes. */
export function getOpeningStatus(hours, now) {
  const [opensAt, closesAt] = hours.split('-');
  if (!closesAt) {
    return { isOpen: true };
  }
  const time = formatTime(now);
  const isOvernight = closesAt < opensAt;
  const isOpen = isOvernight
    ? time >= opensAt || time < closesAt
    : time >= opensAt && time < closesAt;
  return { isOpen, changesAt: isOpen ? closesAt : opensAt };
}
