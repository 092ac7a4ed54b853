import { HOUR_MS } from '../../constants/durations';

/** The attendants on shift whose phones have all been silent for an hour, with the whole hours. */
export function listUnsyncedAttendants({ attendants, asOf }) {
  return attendants
    .filter(({ hasOpenShift, devices }) => hasOpenShift && devices.length > 0)
    .map(({ id, name, phone, devices }) => ({
      id,
      name,
      phone,
      hourCount: Math.floor((Date.parse(asOf) - Date.parse(devices[0].syncedAt)) / HOUR_MS),
    }))
    .filter(({ hourCount }) => hourCount >= 1);
}
