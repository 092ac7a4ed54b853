export const MAX_DESCRIPTION_LENGTH = 1000;

export const CASE_APPEARANCES = {
  open: { icon: 'time-outline', tone: 'neutral' },
  in_progress: { icon: 'search-outline', tone: 'warning' },
  answered: { icon: 'chatbubble-ellipses-outline', tone: 'accent' },
};

/** A subject has at most one unanswered case. */
export const canOpenCase = (latestCase) => !latestCase || latestCase.status === 'answered';

const FILL_TYPES = ['redeem', 'debt', 'debt_recovery', 'reversal'];
const PAYMENT_TYPES = ['purchase', 'refund', 'deposit', 'payout', 'chargeback'];

/** The problems that a receipt of the activity type `entryType` can have. */
export function listTopics(entryType) {
  return [
    FILL_TYPES.includes(entryType) && 'wrong_litres',
    PAYMENT_TYPES.includes(entryType) && 'payment',
    'unrecognized',
    'other',
  ].filter(Boolean);
}
