import { formatLitres, toDecilitres } from '../../utils/litres';
import { MINUS } from '../Activity/entryText';

const ICONS = {
  sale: 'add',
  redemption: 'water-outline',
  reversal: 'arrow-undo-outline',
  split: 'git-branch-outline',
  merge: 'git-merge-outline',
  transfer: 'gift-outline',
  expiry: 'hourglass-outline',
  refund: 'wallet-outline',
  fraction_return: 'wallet-outline',
  debt_recovery: 'checkmark-done-outline',
  debt_payment: 'checkmark-done-outline',
  chargeback: 'card-outline',
  transfer_return: 'shield-outline',
};
const SIGNS = { 1: '+', 0: '', '-1': MINUS };

/** What a fill's row adds when this pass did not simply pay for all of it. */
function describeFillOutcome({ litres, owedLitres, status }, takenDecilitres, t) {
  if (status === 'reversed') {
    return t('movements.reversed');
  }
  const decilitres = toDecilitres(litres);
  const owedDecilitres = toDecilitres(owedLitres);
  const values = { litres: formatLitres(decilitres), owed: formatLitres(owedDecilitres) };
  if (owedDecilitres > 0) {
    return t('movements.partlyOwed', values);
  }
  return decilitres === takenDecilitres ? undefined : t('movements.partlyPaid', values);
}

/** The `{icon, title, note, value, isGain}` of a movement. `t` is that of the `passes` namespace. */
export function describeMovement({ type, litres, redemption }, t) {
  const decilitres = toDecilitres(litres);
  const isFill = type === 'redemption';
  const isCorrection = type === 'reversal' && redemption?.status !== 'reversed';
  const titleKey = `movements.types.${isCorrection ? 'correction' : type}`;
  const context = decilitres > 0 ? 'in' : 'out';

  return {
    icon: ICONS[type] ?? 'receipt-outline',
    title: isFill ? redemption.stationName : t([titleKey, 'movements.types.other'], { context }),
    note: isFill ? describeFillOutcome(redemption, -decilitres, t) : redemption?.stationName,
    value: `${SIGNS[Math.sign(decilitres)]}${formatLitres(Math.abs(decilitres))}`,
    isGain: decilitres > 0,
  };
}
