import { formatLitres, formatVolume, toDecilitres } from '../../utils/litres';
import { formatPhone } from '../../utils/phone';

/** The `litres` and `grade` values of a sentence about fuel. */
export function getFuelValues({ litres, grade }, t) {
  return { litres: formatVolume(litres), grade: t(`grades.${grade}`) };
}

/** The values of a sentence about who sent `transfer`. */
export function getOfferValues(transfer, t) {
  return { ...getFuelValues(transfer, t), name: transfer.senderName || t('someone') };
}

/** The values of a sentence about who answered `transfer`. A recipient with no name has a number. */
export function getOutcomeValues(transfer, t) {
  const { toName, recipientName, recipientPhone } = transfer;
  const name =
    toName || recipientName || (recipientPhone ? formatPhone(recipientPhone) : t('someone'));
  return { ...getFuelValues(transfer, t), name };
}

/** The key of the sentence that tells a sender how a closed `transfer` ended. */
export function getOutcomeName({ status, endReason, channel }) {
  return endReason ?? (status === 'declined' && channel === 'link' ? 'link_declined' : status);
}

/** Selects a text's `_debt` form when some of `transfer` pays, or paid, the viewer's debt. */
export function getDebtValues({ debtLitres }) {
  const decilitres = toDecilitres(debtLitres);
  return decilitres > 0 ? { context: 'debt', debt: formatLitres(decilitres) } : {};
}
