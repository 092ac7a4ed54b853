// How an activity entry reads in a list. Every `t` is that of the `activity` namespace.
import { formatTime } from '../../utils/dates';
import { formatVolume } from '../../utils/litres';
import { formatMoney, toCents } from '../../utils/money';

export const MINUS = '\u2212';

// `sign` is that of the litres. A debt's litres leave once, with the fill, and a driver's stay the
// owner's, so neither a recovery nor an assignment has one. `creditSign` is that of the amount.
const APPEARANCES = {
  purchase: { icon: 'add', sign: '+' },
  redeem: { icon: 'water-outline', sign: MINUS },
  send: { icon: 'paper-plane-outline', sign: MINUS },
  receive: { icon: 'gift-outline', sign: '+' },
  return: { icon: 'return-down-back-outline', sign: '+' },
  assign: { icon: 'person-add-outline' },
  take_back: { icon: 'person-remove-outline' },
  split: { icon: 'git-branch-outline' },
  merge: { icon: 'git-merge-outline' },
  refund: { icon: 'wallet-outline', sign: MINUS, creditSign: 1 },
  reversal: { icon: 'arrow-undo-outline', sign: '+' },
  expiry: { icon: 'hourglass-outline', sign: MINUS, tone: 'neutral' },
  debt: { icon: 'alert-circle-outline', sign: MINUS, tone: 'warning' },
  debt_recovery: { icon: 'checkmark-done-outline', creditSign: -1 },
  debt_write_off: { icon: 'checkmark-done-outline', sign: '+' },
  deposit: { icon: 'business-outline', creditSign: 1 },
  payout: { icon: 'cash-outline', creditSign: -1 },
  chargeback: { icon: 'card-outline', sign: MINUS, creditSign: -1, tone: 'warning' },
  recall: { icon: 'shield-outline', sign: MINUS, tone: 'warning' },
};

// An installed app can be older than the server.
const UNKNOWN_APPEARANCE = { icon: 'receipt-outline', tone: 'neutral' };

const getAppearance = (entry) => APPEARANCES[entry.type] ?? UNKNOWN_APPEARANCE;

export const toLitresText = (litres) => litres && formatVolume(litres);
export const toMoneyText = (amount) => amount && formatMoney(Math.abs(toCents(amount)));

/** The cents that `entry` added to the user's credit, which are negative if it took some. */
export function getCreditCents(entry) {
  return (getAppearance(entry).creditSign ?? 0) * toCents(entry.amount ?? 0);
}

/** The placeholders of an entry's texts. */
export function getTextValues({ grade, litres, amount, counterpartyName, details }, t) {
  return {
    grade: grade && t(`grades.${grade}`),
    // A chargeback takes none of the buyer's own litres when other people hold them all.
    litres: Number(litres) > 0 ? formatVolume(litres) : null,
    amount: toMoneyText(amount),
    name: counterpartyName,
    station: details.stationName,
    portionCount: details.portions?.length,
    owedGrade: t(`grades.${details.owedGrade ?? grade}`),
    settledLitres: toLitresText(details.settledLitres),
  };
}

/** The suffix of the entry's title and explanation keys, where they have such a variant. */
export function getVariant({ amount, sendStatus, details }) {
  return Number(amount) < 0
    ? 'undone'
    : (sendStatus ?? details.endReason ?? details.reason ?? details.source ?? details.mode);
}

function getTitle(entry, t) {
  const variant = getVariant(entry);
  const context = entry.counterpartyName && variant !== 'pass_expired' ? 'named' : variant;
  const values = getTextValues(entry, t);
  return t(`entries.${entry.type}.title`, { ...values, context, defaultValue: entry.summary });
}

function getStatus({ type, amount, isReversed, sendStatus, details }, t) {
  if (isReversed) {
    return t('statuses.reversed');
  }
  if (type === 'payout' && Number(amount) > 0) {
    return t(`statuses.${details.reason}`);
  }
  return sendStatus && t(`statuses.${sendStatus}`);
}

function getSubtitle(entry, status, t) {
  const { method, passLabel, personName, stationName } = entry.details;
  const subject = method ? t(`methods.${method}`) : getTextValues(entry, t).grade;
  const vehicleOrPerson = stationName && (personName || passLabel);
  return [subject, vehicleOrPerson, status ?? formatTime(entry.at)].filter(Boolean).join(' · ');
}

/** What a row and a receipt both show. */
export function describeEntry(entry, t) {
  const { icon, sign = '', tone = 'accent' } = getAppearance(entry);
  const { litres, amount } = getTextValues(entry, t);
  const status = getStatus(entry, t);
  const creditCents = getCreditCents(entry);
  const signedAmount = creditCents ? `${creditCents > 0 ? '+' : MINUS}${amount}` : amount;
  // Another grade's litres leave in addition to those of the fill.
  const litresSign = entry.details.source === 'other_grade' ? MINUS : sign;

  return {
    icon,
    tone: entry.isReversed ? 'neutral' : tone,
    title: getTitle(entry, t),
    subtitle: getSubtitle(entry, status, t),
    status,
    value: litres ? `${litresSign}${litres}` : signedAmount,
    valueCaption: litres && signedAmount,
    isGain: litres ? sign === '+' : creditCents > 0,
  };
}
