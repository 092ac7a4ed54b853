/** The API's activity types under each choice of the type filter. */
export const TYPE_FILTERS = {
  purchases: 'purchase',
  fills: 'redeem,debt',
  sent: 'send,assign',
  received: 'receive',
  returns: 'return,take_back',
  splits: 'split',
  merges: 'merge',
  refunds: 'refund',
  reversals: 'reversal',
  expiries: 'expiry',
  debts: 'debt,debt_recovery,debt_write_off,chargeback,recall',
  credit: 'deposit,payout',
};
