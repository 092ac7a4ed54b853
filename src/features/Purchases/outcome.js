import { toCents } from '../../utils/money';

const APPEARANCES = {
  pending: { icon: 'time-outline', tone: 'warning' },
  paid: { icon: 'checkmark-circle', tone: 'accent' },
  sent: { icon: 'paper-plane-outline', tone: 'accent' },
  failed: { icon: 'close-circle-outline', tone: 'danger' },
  expired: { icon: 'hourglass-outline', tone: 'warning' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  credited: { icon: 'wallet-outline', tone: 'accent' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  chargedBack: { icon: 'card-outline', tone: 'warning' },
  inReview: { icon: 'search-outline', tone: 'warning' },
};

function getOutcomeName(purchase) {
  const { status, failureCode, creditedAmount, needsReview, isRejected, delivery } = purchase;
  if (purchase.isChargedBack) {
    return 'chargedBack';
  }
  if (needsReview) {
    return 'inReview';
  }
  if (isRejected) {
    return 'rejected';
  }
  if (delivery?.status === 'sent') {
    return 'sent';
  }
  if (toCents(creditedAmount) > 0) {
    return 'credited';
  }
  return failureCode === 'cancelled' ? 'cancelled' : status;
}

/** What became of a purchase, as `{name, icon, tone}`. */
export function getOutcome(purchase) {
  const name = getOutcomeName(purchase);
  return { name, ...APPEARANCES[name] };
}
