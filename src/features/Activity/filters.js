/** The API's activity types under each choice of the type filter. */
export const TYPE_FILTERS = {
  purchases: 'purchase',
  fills: 'redeem,debt',
  sent: 'send',
  received: 'receive',
  returns: 'return',
  splits: 'split',
  merges: 'merge',
  refunds: 'refund',
  reversals: 'reversal',
  expiries: 'expiry',
  debts: 'debt,debt_recovery',
};
