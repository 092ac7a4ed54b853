import { i18n } from '../../locales/i18n';
import { formatPhone, parsePhone } from '../../utils/phone';
import { preventLineBreaks } from '../../utils/text';

const WALLET_CALLING_CODE = '+263';
const ECONET_NUMBER = /^\+263(77|78|79[01])/;
const CARD_BRAND_NAMES = { MASTER: 'Mastercard', PRIVATE_LABEL: 'Zimswitch', VISA: 'Visa' };

export function isWallet(method) {
  return method !== 'card';
}

export function getMethodName(method) {
  return i18n.t(`purchases:methods.${method}`);
}

/** 'EcoCash', or 'Visa ending 1111' for a saved card. */
export function getSavedMethodName({ method, cardBrand, cardLastDigits }) {
  const brand = CARD_BRAND_NAMES[cardBrand] ?? getMethodName(method);
  return cardLastDigits ? i18n.t('purchases:savedCard', { brand, digits: cardLastDigits }) : brand;
}

/** @returns {{phone: string} | {errorKey: string}} `errorKey` is a translation key. */
export function parseWalletPhone(text) {
  const phone = parsePhone(text);
  if (!phone) {
    return { errorKey: 'purchases:wallet.errors.invalid' };
  }
  return phone.startsWith(WALLET_CALLING_CODE)
    ? { phone }
    : { errorKey: 'purchases:wallet.errors.foreign' };
}

/** The wallet number for a sentence, in which it must not wrap. */
export function formatWalletPhone({ walletPhone }) {
  return preventLineBreaks(formatPhone(walletPhone));
}

/** EcoCash's prompt may not reach a line of another network. */
export function mayMissPrompt(method, phone) {
  return method === 'ecocash' && Boolean(phone) && !ECONET_NUMBER.test(phone);
}

/** The ways to pay: each offered method, with the saved cards before a new card. */
export function listPaymentOptions({ offeredMethods, savedMethods, userPhone }) {
  return offeredMethods.flatMap((offer) => {
    const saved = savedMethods.filter(({ method }) => method === offer.method);
    const defaultMethod = saved.find(({ isDefault }) => isDefault);
    const option = { ...offer, key: offer.method, name: getMethodName(offer.method) };
    if (isWallet(offer.method)) {
      return {
        ...option,
        isDefault: Boolean(defaultMethod),
        walletPhone: (defaultMethod ?? saved[0])?.walletPhone ?? parseWalletPhone(userPhone).phone,
        savedPhones: saved.map(({ walletPhone }) => walletPhone),
      };
    }
    const savedCardOptions = saved.map((card) => ({
      ...offer,
      key: card.id,
      name: getSavedMethodName(card),
      isDefault: card.isDefault,
      savedCardId: card.id,
      canBeSaved: false,
    }));
    return [...savedCardOptions, option];
  });
}

export function canSavePayment(option, walletPhone) {
  return Boolean(option?.canBeSaved) && !option.savedPhones?.includes(walletPhone);
}

/**
 * Resolves `choice` (`{method, savedCardId, walletPhone, saveMethod}`) against `options`.
 * A chosen method stays selected while it is paused, so that Pay never uses another unasked.
 * Without a choice, the default or else the first available option is selected.
 */
export function selectPayment(options, choice) {
  const chosenOption = options.find(({ key }) => key === (choice?.savedCardId ?? choice?.method));
  const available = options.filter(({ isPaused }) => !isPaused);
  const option = chosenOption ?? available.find(({ isDefault }) => isDefault) ?? available[0];
  const walletPhone = (chosenOption && choice.walletPhone) ?? option?.walletPhone;
  const saveMethod = Boolean(chosenOption && choice.saveMethod);

  return { option, walletPhone, saveMethod: saveMethod && canSavePayment(option, walletPhone) };
}
