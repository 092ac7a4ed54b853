import { formatLitres, toDecilitres } from '../../utils/litres';
import { formatPhone } from '../../utils/phone';

/** The `litres` and `grade` values of a sentence about fuel. */
export function getFuelValues({ litres, grade }, t) {
  return { litres: formatLitres(toDecilitres(litres)), grade: t(`grades.${grade}`) };
}

/** The values of a sentence about who sent `transfer`. */
export function getOfferValues(transfer, t) {
  return { ...getFuelValues(transfer, t), name: transfer.senderName || t('someone') };
}

/** The values of a sentence about who answered `transfer`. A recipient with no name has a number. */
export function getOutcomeValues(transfer, t) {
  const { recipientName, recipientPhone } = transfer;
  const name = recipientName || (recipientPhone ? formatPhone(recipientPhone) : t('someone'));
  return { ...getFuelValues(transfer, t), name };
}
