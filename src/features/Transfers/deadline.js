import { DAY_MS } from '../../constants/durations';

const TRANSFER_LIFETIME_MS = 7 * DAY_MS;

/** When a transfer made at `sentAt` would lapse: after 7 days, or sooner with its pass. */
export function getClaimDeadline(passExpiresAt, sentAt) {
  const fullDeadline = sentAt + TRANSFER_LIFETIME_MS;
  const isPassExpiry = Date.parse(passExpiresAt) <= fullDeadline;
  return { time: isPassExpiry ? passExpiresAt : fullDeadline, isPassExpiry };
}
