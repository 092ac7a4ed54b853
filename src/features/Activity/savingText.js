import { formatMoney } from '../../utils/money';

const APPEARANCES = {
  gain: { icon: 'trending-up', tone: 'accent' },
  even: { icon: 'lock-closed-outline', tone: 'neutral' },
  loss: { icon: 'trending-down', tone: 'warning' },
};
const DIRECTIONS = { 1: 'gain', 0: 'even', '-1': 'loss' };

/**
 * The `{icon, tone, title}` of a saving, which is negative after a fall in price.
 * `scope` is 'fill' or 'total', and `t` is that of the `activity` namespace.
 */
export function describeSaving(cents, scope, t) {
  const direction = DIRECTIONS[Math.sign(cents)];
  const amount = formatMoney(Math.abs(cents));
  return { ...APPEARANCES[direction], title: t(`savings.${scope}.${direction}`, { amount }) };
}
