import { i18n } from '../../locales/i18n';
import { toDayKey } from '../../utils/dates';
import { formatLitres } from '../../utils/litres';
import { toAmountString, toCents } from '../../utils/money';
import {
  calculateTotalCents,
  MAX_PURCHASE_LITRES,
  MIN_LITRES,
  parseOrderAmount,
  toLitreAmount,
} from './orderAmount';
import { isWallet, listPaymentOptions, selectPayment } from './paymentMethods';

const DEFAULT_LITRES = 20;
const DEFAULT_GRADE = 'unleaded';

/** '20 L Unleaded' */
export function describeFuel({ grade, litres }) {
  return i18n.t('purchases:fuel', {
    litres: formatLitres(litres * 10),
    grade: i18n.t(`grades.${grade}`),
  });
}

/** The last day of a pass that is bought at `time`, as '2028-01-10'. */
export function calculateExpiryDay(time) {
  const [year, month, day] = toDayKey(time).split('-');
  return `${Number(year) + 1}-${month}-${day}`.replace('-02-29', '-02-28');
}

/**
 * What the buyer has chosen in Buy. The last order supplies whatever is undefined.
 * `params` are the route's, with which another screen fills the form in.
 */
export function createDraft({ grade, litres, recipientId, useCredit, ...params } = {}) {
  const { method, walletPhone, saveMethod } = params;
  return {
    grade,
    amount: litres && toLitreAmount(litres),
    recipientId,
    payment: method && { method, walletPhone, saveMethod },
    useCredit,
  };
}

/** The Buy route's params that repeat `purchase`. */
export function toBuyParams({ grade, litres, method, walletPhone, creditAmount, delivery }) {
  const useCredit = toCents(creditAmount) > 0;
  return { grade, litres, method, walletPhone, useCredit, recipientId: delivery?.recipientId };
}

/** The smallest order that pays `debt`, as changes to the draft. */
export function toDebtDraft({ grade, litres }) {
  const amount = toLitreAmount(Math.max(Math.ceil(Number(litres)), MIN_LITRES));
  return { grade, amount, recipientId: undefined };
}

function selectPrice(prices, preferredGrades) {
  const pricesOnSale = prices.filter(({ onSale }) => onSale);
  const preferredPrices = preferredGrades.map((preferredGrade) =>
    pricesOnSale.find(({ grade }) => grade === preferredGrade),
  );
  return preferredPrices.find(Boolean) ?? pricesOnSale[0];
}

/** The last purchase's `{amount, useCredit}`. Only the phone that ordered it knows more than litres. */
function selectLastChoices(lastPurchase, lastOrder) {
  return lastPurchase && lastOrder?.litres === lastPurchase.litres
    ? lastOrder
    : { amount: toLitreAmount(lastPurchase?.litres ?? DEFAULT_LITRES) };
}

/** Combines the draft with the result of `useOrderData`. At least one grade must be on sale. */
export function resolveOrder(draft, data) {
  const { prices, offeredMethods, savedMethods, user, latestGrade, lastOrder } = data;
  const { limits, lastPurchase, preferredMethod } = data.defaults ?? {};
  // A chosen grade stays selected when its sales pause, so that no other grade is bought instead.
  const price =
    prices.find(({ grade }) => grade === draft.grade) ??
    selectPrice(prices, [lastPurchase?.grade, latestGrade, DEFAULT_GRADE]);
  const lastChoices = selectLastChoices(lastPurchase, lastOrder);
  const amount = draft.amount ?? lastChoices.amount;
  const { litres = 0, error: amountError } = parseOrderAmount(amount, price.pricePerLitre);
  const isBulk = litres > MAX_PURCHASE_LITRES;
  const totalCents = calculateTotalCents(litres, price.pricePerLitre);
  const useCredit = isBulk || Boolean(draft.useCredit ?? lastChoices.useCredit);
  const creditCents = useCredit ? Math.min(toCents(user.creditBalance), totalCents) : 0;
  const options = listPaymentOptions({ offeredMethods, savedMethods, userPhone: user.phone });

  return {
    ...price,
    ...selectPayment(options, draft.payment ?? preferredMethod),
    options,
    amount,
    amountError,
    recipientId: draft.recipientId,
    recipient: data.recipients?.find(({ id }) => id === draft.recipientId),
    litres,
    isBulk,
    repeatsCreditPurchase:
      Boolean(lastChoices.useCredit) &&
      !draft.recipientId &&
      price.grade === lastPurchase.grade &&
      litres === lastPurchase.litres,
    availableLitres:
      limits?.find(({ grade }) => grade === price.grade)?.availableLitres ?? Infinity,
    totalCents,
    useCredit,
    creditCents,
    chargeCents: totalCents - creditCents,
    isCoveredByCredit: totalCents > 0 && creditCents === totalCents,
  };
}

/** The choices of `order` as changes to the draft, after which no refetch changes what it buys. */
export function toFixedDraft({ grade, amount, useCredit, option, walletPhone, saveMethod }) {
  const { method, savedCardId } = option ?? {};
  const payment = method && { method, savedCardId, walletPhone, saveMethod };
  return { grade, amount, useCredit, payment };
}

function findPaymentBlocker({ isBulk, option, walletPhone }) {
  if (isBulk) {
    return 'credit';
  }
  if (!option) {
    return 'method';
  }
  if (option.isPaused) {
    return 'pausedMethod';
  }
  return isWallet(option.method) && !walletPhone ? 'walletPhone' : null;
}

/** Why `order` cannot be paid, as a key of `buy.blockers`, or null. */
export function findOrderBlocker(order) {
  if (!order.onSale) {
    return 'grade';
  }
  if (!order.litres) {
    return 'amount';
  }
  if (order.recipientId && !order.recipient) {
    return 'recipient';
  }
  if (order.recipientId && order.isBulk) {
    return 'bulkRecipient';
  }
  if (order.litres > order.availableLitres) {
    return 'limit';
  }
  return order.isCoveredByCredit ? null : findPaymentBlocker(order);
}

export function toPurchaseRequest(order) {
  return {
    grade: order.grade,
    litres: order.litres,
    recipientId: order.recipientId,
    useCredit: order.creditCents > 0,
    expectedAmount: toAmountString(order.totalCents),
    expectedCreditAmount: toAmountString(order.creditCents),
    ...(!order.isCoveredByCredit && {
      method: order.option.method,
      walletPhone: order.walletPhone,
      savedCardId: order.option.savedCardId,
      saveMethod: order.saveMethod,
    }),
  };
}
