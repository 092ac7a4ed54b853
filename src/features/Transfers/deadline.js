const TRANSFER_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** When a transfer made at `sentAt` would lapse: after 7 days, or sooner with its pass. */
export function getClaimDeadline(passExpiresAt, sentAt) {
  const fullDeadline = sentAt + TRANSFER_LIFETIME_MS;
  const isPassExpiry = Date.parse(passExpiresAt) <= fullDeadline;
  return { time: isPassExpiry ? passExpiresAt : fullDeadline, isPassExpiry };
}
