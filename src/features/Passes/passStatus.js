/** @typedef {import('../../services/endpointTypes').Schemas['Pass']} Pass */

/**
 * True for a pass that holds no litres any more.
 * @param {Pass} pass
 */
export function isPassClosed(pass) {
  return pass.status !== 'active' && pass.status !== 'pending_transfer';
}

/** True for an active pass that has not expired at `now`. A cached pass may be active but expired. */
export function isPassUsable(pass, now) {
  return pass.status === 'active' && Date.parse(pass.expiresAt) > now;
}

/** Returns `pass` as it is once the server's expiry job has run at `now`. */
export function applyExpiry(pass, now) {
  const hasExpired = ['active', 'expired'].includes(pass.status) && !isPassUsable(pass, now);
  return hasExpired ? { ...pass, status: 'expired', remainingLitres: '0.0' } : pass;
}

/** The passes that hold litres at `now`. Those in transfer come last: one batch can add 100. */
export function listOpenPasses(passes, now) {
  return [
    ...passes.filter((pass) => isPassUsable(pass, now)),
    ...passes.filter((pass) => pass.status === 'pending_transfer'),
  ];
}

export function isPassRefundable(pass, now) {
  return pass.status === 'active' && Date.parse(pass.refundableUntil) > now;
}

/** Whether a station with no connection accepts the pass's code: 'ready', 'expired' or 'blocked'. */
export function getOfflineStatus(pass, now) {
  if (Number(pass.offlineCapLitres) === 0) {
    return 'blocked';
  }
  return Date.parse(pass.offlineValidUntil) > now ? 'ready' : 'expired';
}

/** The pass for "Fill up": the one shown last while it is usable, otherwise the first to expire. */
export function choosePassToShow(passes, { lastShownPassId, now }) {
  const usablePasses = passes
    .filter((pass) => isPassUsable(pass, now))
    .sort((first, second) => Date.parse(first.expiresAt) - Date.parse(second.expiresAt));
  return usablePasses.find((pass) => pass.id === lastShownPassId) ?? usablePasses[0];
}
