// How an activity entry reads on its receipt. Every `t` is that of the `activity` namespace.
import { formatDateTime } from '../../utils/dates';
import { formatPrice, toCents } from '../../utils/money';
import {
  describeEntry,
  getCreditCents,
  getTextValues,
  getVariant,
  toLitresText,
  toMoneyText,
} from './entryText';
import { describeSaving } from './savingText';

const PERSON_ROW_NAMES = {
  receive: 'sender',
  take_back: 'sender',
  redeem: 'filledBy',
  debt: 'filledBy',
};
const FILL_TYPES = ['redeem', 'debt'];
const TOTAL_ROW_NAMES = ['total', 'credited', 'debited'];

function getExplanation(entry, t) {
  const values = getTextValues(entry, t);
  if (entry.isReversed && FILL_TYPES.includes(entry.type)) {
    return t('receipt.reversed', values);
  }
  const context = getVariant(entry);
  const cause = entry.type === 'debt' && t('entries.debt.cause', { context });
  const explanation = t(`entries.${entry.type}.explanation`, {
    ...values,
    context,
    defaultValue: '',
  });
  return [cause, explanation].filter(Boolean).join(' ');
}

function getAmountRowName(entry) {
  const creditCents = getCreditCents(entry);
  if (creditCents === 0) {
    return 'total';
  }
  return creditCents > 0 ? 'credited' : 'debited';
}

function listReceiptRows(entry, t) {
  const { type, details } = entry;
  const { grade, litres, amount, owedGrade, settledLitres } = getTextValues(entry, t);
  const describeOwedFuel = (text) => text && t('receipt.fuel', { litres: text, grade: owedGrade });
  const owedLitres = Number(details.owedLitres) > 0 && details.owedLitres;
  const values = {
    station: details.stationName,
    [PERSON_ROW_NAMES[type] ?? 'recipient']: entry.counterpartyName,
    fuel: litres && t('receipt.fuel', { litres, grade }),
    correctedFrom: toLitresText(details.correctedFrom),
    passLabel: details.passLabel,
    portions: details.portions?.map(toLitresText).join(' + '),
    balance: !entry.isReversed && toLitresText(details.remainingLitres),
    settled: describeOwedFuel(settledLitres),
    owed: describeOwedFuel(toLitresText(details.outstandingLitres ?? owedLitres)),
    price:
      details.pricePerLitre && t('receipt.price', { price: formatPrice(details.pricePerLitre) }),
    method: details.method && t(`methods.${details.method}`),
    credit: Number(details.creditAmount) > 0 && toMoneyText(details.creditAmount),
    returnedCredit: Number(details.returnedCredit) > 0 && toMoneyText(details.returnedCredit),
    attendant: details.attendantName,
    date: formatDateTime(entry.at),
    reference: entry.reference,
    number: entry.receiptNumber,
    [getAmountRowName(entry)]: amount,
  };
  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => ({
      name,
      label: t(`receipt.rows.${name}`, { context: type }),
      value,
      isTotal: TOTAL_ROW_NAMES.includes(name),
    }));
}

function describeFillSaving({ type, isReversed, details }, t) {
  if (type !== 'redeem' || isReversed || !details.cost) {
    return null;
  }
  const cents = toCents(details.pumpValue) - toCents(details.cost);
  const values = { pumpValue: toMoneyText(details.pumpValue), cost: toMoneyText(details.cost) };
  return { ...describeSaving(cents, 'fill', t), message: t('savings.comparison', values) };
}

export function describeReceipt(entry, t) {
  const { litres, amount } = getTextValues(entry, t);
  return {
    ...describeEntry(entry, t),
    quantity: litres ?? amount,
    explanation: getExplanation(entry, t),
    saving: describeFillSaving(entry, t),
    rows: listReceiptRows(entry, t),
  };
}
