import { buildActivityEntry } from '../../../dev/api/activityHandlers';
import { i18n } from '../../locales/i18n';
import { describeEntry } from './entryText';

const t = i18n.getFixedT('en', 'activity');
const portions = ['3.0', '5.0'];

test.each([
  [{ type: 'purchase' }, 'Bought Unleaded', '+8\u00a0L'],
  [{ type: 'redeem' }, 'Avondale Service Station', '−8\u00a0L'],
  [{ type: 'send' }, 'Sent fuel', '−8\u00a0L'],
  [{ type: 'send', counterpartyName: 'Farai' }, 'Sent to Farai', '−8\u00a0L'],
  [{ type: 'receive', counterpartyName: 'Farai' }, 'Received from Farai', '+8\u00a0L'],
  [{ type: 'return', details: { reason: 'expired' } }, 'Fuel came back', '+8\u00a0L'],
  [
    { type: 'return', counterpartyName: 'Farai', details: { endReason: 'pass_expired' } },
    'Sending ended',
    '+8\u00a0L',
  ],
  [{ type: 'split', details: { portions } }, 'Split into 2 passes', '8\u00a0L'],
  [{ type: 'merge', details: { portions } }, 'Merged 2 passes', '8\u00a0L'],
  [{ type: 'refund', details: { reason: 'buyer' } }, 'Refunded to credit', '−8\u00a0L'],
  [
    { type: 'refund', litres: null, amount: '32.00', details: { reason: 'late_payment' } },
    'Payment added to credit',
    '+$32.00',
  ],
  [{ type: 'reversal' }, 'Fill reversed', '+8\u00a0L'],
  [{ type: 'expiry' }, 'Pass expired', '−8\u00a0L'],
  [{ type: 'debt' }, 'Owed for a fill', '−8\u00a0L'],
  [{ type: 'debt_recovery' }, 'Owed litres repaid', '8\u00a0L'],
  [
    { type: 'debt_recovery', details: { source: 'other_grade' } },
    'Owed litres repaid',
    '−8\u00a0L',
  ],
  [{ type: 'debt_recovery', litres: null, amount: '9.00' }, 'Owed litres repaid', '−$9.00'],
  [{ type: 'debt_write_off' }, 'Owed litres written off', '+8\u00a0L'],
  [{ type: 'assign', counterpartyName: 'Gogo' }, 'Code for Gogo', '8\u00a0L'],
  [{ type: 'take_back', counterpartyName: 'Gogo' }, 'Taken back from Gogo', '8\u00a0L'],
  [{ type: 'deposit', litres: null, amount: '50.00' }, 'Bank transfer added to credit', '+$50.00'],
  [{ type: 'deposit', litres: null, amount: '-50.00' }, 'Bank transfer reversed', '−$50.00'],
  [{ type: 'payout', litres: null, amount: '50.00' }, 'Credit payout', '−$50.00'],
  [{ type: 'payout', litres: null, amount: '-50.00' }, 'Payout back in credit', '+$50.00'],
  [{ type: 'chargeback' }, 'Payment charged back', '−8\u00a0L'],
  [{ type: 'recall' }, 'Returned to its owner', '−8\u00a0L'],
  [{ type: 'newer_type', summary: 'The server’s text' }, 'The server’s text', '8\u00a0L'],
])('%j reads "%s"', (overrides, title, value) => {
  expect(describeEntry(buildActivityEntry(overrides), t)).toMatchObject({ title, value });
});

test('a send shows its current status', () => {
  const entry = buildActivityEntry({ type: 'send', sendStatus: 'expired' });

  expect(describeEntry(entry, t).subtitle).toBe('Unleaded · Expired');
});

test("a fill keeps its pass's label", () => {
  const entry = buildActivityEntry({ details: { stationName: 'Avondale', passLabel: 'Hilux' } });

  expect(describeEntry(entry, t).subtitle).toBe('Unleaded · Hilux · 08:41');
});
