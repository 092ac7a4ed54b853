import { i18n } from '../../locales/i18n';
import { formatLitres, parseLitres, toDecilitres } from '../../utils/litres';
import { calculateCostCents, toAmountString, toCents } from '../../utils/money';
import { isWallet, listPaymentOptions, selectPaymentOption } from './paymentMethods';

export const MIN_LITRES = 5;
export const MAX_LITRES = 1000;
const DEFAULT_LITRES = 20;
const DEFAULT_GRADE = 'unleaded';

/** @returns {{litres: number} | {errorKey: string}} `errorKey` is a translation key. */
export function parsePurchaseLitres(text) {
  const { decilitres, errorKey } = parseLitres(text);
  if (errorKey === 'litres.errors.required') {
    return { errorKey };
  }
  if (errorKey || decilitres % 10 !== 0) {
    return { errorKey: 'purchases:buy.errors.notWhole' };
  }
  const litres = decilitres / 10;
  if (litres < MIN_LITRES) {
    return { errorKey: 'purchases:buy.errors.tooFew' };
  }
  return litres > MAX_LITRES ? { errorKey: 'purchases:buy.errors.tooMany' } : { litres };
}

/** '20 L Unleaded' */
export function describeFuel({ grade, litres }) {
  return i18n.t('purchases:fuel', {
    litres: formatLitres(litres * 10),
    grade: i18n.t(`grades.${grade}`),
  });
}

/** The Buy form's state. `params` are the route's, with which another screen fills the form in. */
export function createDraft({ grade, litres, method, walletPhone, useCredit, saveMethod } = {}) {
  return {
    grade,
    litresText: String(litres ?? DEFAULT_LITRES),
    optionKey: method,
    walletPhones: walletPhone ? { [method]: walletPhone } : {},
    useCredit: Boolean(useCredit),
    saveMethod: Boolean(saveMethod),
  };
}

/** The Buy route's params that repeat `purchase`. */
export function toBuyParams({ grade, litres, method, walletPhone, creditAmount }) {
  return { grade, litres, method, walletPhone, useCredit: toCents(creditAmount) > 0 };
}

function selectPrice(prices, preferredGrades) {
  const pricesOnSale = prices.filter(({ onSale }) => onSale);
  const preferredPrices = preferredGrades.map((preferredGrade) =>
    pricesOnSale.find(({ grade }) => grade === preferredGrade),
  );
  return preferredPrices.find(Boolean) ?? pricesOnSale[0];
}

/** Combines the draft with the server's data. At least one grade must be on sale. */
export function resolveOrder(draft, { prices, offeredMethods, savedMethods, user, latestGrade }) {
  // A chosen grade stays selected when its sales pause, so that no other grade is bought instead.
  const price =
    prices.find(({ grade }) => grade === draft.grade) ??
    selectPrice(prices, [latestGrade, DEFAULT_GRADE]);
  const { litres, errorKey: litresErrorKey } = parsePurchaseLitres(draft.litresText);
  const totalCents = litres ? calculateCostCents(litres * 10, price.pricePerLitre) : 0;
  const creditCents = draft.useCredit ? Math.min(toCents(user.creditBalance), totalCents) : 0;
  const debt = user.debts.find(({ grade }) => grade === price.grade);
  const options = listPaymentOptions({ offeredMethods, savedMethods, userPhone: user.phone });
  const option = selectPaymentOption(options, draft.optionKey);
  const walletPhone = option && (draft.walletPhones[option.method] ?? option.walletPhone);
  const canSaveMethod = Boolean(option?.canBeSaved) && !option.savedPhones?.includes(walletPhone);

  return {
    ...price,
    litres,
    litresErrorKey,
    repaidDecilitres: debt && litres ? Math.min(toDecilitres(debt.litres), litres * 10) : 0,
    totalCents,
    creditCents,
    chargeCents: totalCents - creditCents,
    isCoveredByCredit: totalCents > 0 && creditCents === totalCents,
    options,
    option,
    walletPhone,
    canSaveMethod,
    saveMethod: canSaveMethod && draft.saveMethod,
  };
}

/** The translation key of the reason that `order` cannot be paid, or null. */
export function findOrderBlocker(order) {
  if (!order.onSale) {
    return 'purchases:buy.blockers.grade';
  }
  if (!order.litres) {
    return 'purchases:buy.blockers.litres';
  }
  if (order.isCoveredByCredit) {
    return null;
  }
  if (!order.option) {
    return 'purchases:buy.blockers.method';
  }
  const needsPhone = isWallet(order.option.method) && !order.walletPhone;
  return needsPhone ? 'purchases:buy.blockers.walletPhone' : null;
}

export function toPurchaseRequest(order) {
  return {
    grade: order.grade,
    litres: order.litres,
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
