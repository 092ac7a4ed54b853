// How an activity entry reads. Every `t` is that of the `activity` namespace.
import { formatDateTime, formatTime } from '../../utils/dates';
import { formatLitres, toDecilitres } from '../../utils/litres';
import { formatMoney, formatPrice, toCents } from '../../utils/money';

const MINUS = '\u2212';

// A debt's litres leave once, with the fill, so its recovery has no sign.
const APPEARANCES = {
  purchase: { icon: 'add', sign: '+' },
  redeem: { icon: 'water-outline', sign: MINUS },
  send: { icon: 'paper-plane-outline', sign: MINUS },
  receive: { icon: 'gift-outline', sign: '+' },
  return: { icon: 'return-down-back-outline', sign: '+' },
  split: { icon: 'git-branch-outline', sign: '' },
  merge: { icon: 'git-merge-outline', sign: '' },
  refund: { icon: 'wallet-outline', sign: MINUS },
  reversal: { icon: 'arrow-undo-outline', sign: '+' },
  expiry: { icon: 'hourglass-outline', sign: MINUS, tone: 'neutral' },
  debt: { icon: 'alert-circle-outline', sign: MINUS, tone: 'warning' },
  debt_recovery: { icon: 'checkmark-done-outline', sign: '' },
};

// An installed app can be older than the server.
const UNKNOWN_APPEARANCE = { icon: 'receipt-outline', sign: '', tone: 'neutral' };

const toLitresText = (litres) => litres && formatLitres(toDecilitres(litres));
const toMoneyText = (amount) => amount && formatMoney(toCents(amount));

function getTextValues({ grade, litres, amount, counterpartyName, details }, t) {
  return {
    grade: t(`grades.${grade}`),
    litres: toLitresText(litres),
    amount: toMoneyText(amount),
    name: counterpartyName,
    station: details.stationName,
    portionCount: details.portions?.length,
  };
}

function getTitle(entry, t) {
  const context = entry.counterpartyName ? 'named' : entry.details.reason;
  const values = getTextValues(entry, t);
  return t(`entries.${entry.type}.title`, { ...values, context, defaultValue: entry.summary });
}

function getStatus({ isReversed, sendStatus }, t) {
  if (isReversed) {
    return t('statuses.reversed');
  }
  return sendStatus && t(`statuses.${sendStatus}`);
}

/** What a row and a receipt both show. */
export function describeEntry(entry, t) {
  const { icon, sign, tone = 'accent' } = APPEARANCES[entry.type] ?? UNKNOWN_APPEARANCE;
  const { grade, litres, amount } = getTextValues(entry, t);
  const { method } = entry.details;
  const status = getStatus(entry, t);

  return {
    icon,
    tone: entry.isReversed ? 'neutral' : tone,
    title: getTitle(entry, t),
    subtitle: `${method ? t(`methods.${method}`) : grade} · ${status ?? formatTime(entry.at)}`,
    status,
    value: litres ? `${sign}${litres}` : `+${amount}`,
    valueCaption: litres && (entry.type === 'refund' ? `+${amount}` : amount),
    isGain: sign === '+' || !litres,
  };
}

function getExplanation(entry, t) {
  const { mode, reason } = entry.details;
  const values = getTextValues(entry, t);
  if (entry.isReversed) {
    return t('receipt.reversed', values);
  }
  const context = entry.sendStatus ?? reason ?? mode;
  return t(`entries.${entry.type}.explanation`, { ...values, context, defaultValue: '' });
}

function listReceiptRows(entry, t) {
  const { type, details } = entry;
  const { grade, litres, amount } = getTextValues(entry, t);
  const values = {
    station: details.stationName,
    [type === 'receive' ? 'sender' : 'recipient']: entry.counterpartyName,
    fuel: litres && t('receipt.fuel', { litres, grade }),
    portions: details.portions?.map(toLitresText).join(' + '),
    balance: toLitresText(details.remainingLitres),
    price:
      details.pricePerLitre && t('receipt.price', { price: formatPrice(details.pricePerLitre) }),
    method: details.method && t(`methods.${details.method}`),
    credit: Number(details.creditAmount) > 0 && toMoneyText(details.creditAmount),
    date: formatDateTime(entry.at),
    reference: entry.reference,
    [type === 'refund' ? 'credited' : 'total']: amount,
  };
  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => ({
      label: t(`receipt.rows.${name}`),
      value,
      isTotal: name === 'total' || name === 'credited',
    }));
}

export function describeReceipt(entry, t) {
  const { litres, amount } = getTextValues(entry, t);
  return {
    ...describeEntry(entry, t),
    quantity: litres ?? amount,
    explanation: getExplanation(entry, t),
    rows: listReceiptRows(entry, t),
  };
}
