import { buildActivityEntry } from '../../../dev/api/activityHandlers';
import { i18n } from '../../locales/i18n';
import { describeEntry, describeReceipt } from './entryText';
import { buildReceiptPdf } from './receiptPdf';

const t = i18n.getFixedT('en', 'activity');
const portions = ['3.0', '5.0'];

test.each([
  [{ type: 'purchase' }, 'Bought Unleaded', '+8\u00a0L'],
  [{ type: 'redeem' }, 'Avondale Service Station', '−8\u00a0L'],
  [{ type: 'send' }, 'Sent fuel', '−8\u00a0L'],
  [{ type: 'send', counterpartyName: 'Farai' }, 'Sent to Farai', '−8\u00a0L'],
  [{ type: 'receive', counterpartyName: 'Farai' }, 'Received from Farai', '+8\u00a0L'],
  [{ type: 'return', details: { reason: 'expired' } }, 'Fuel came back', '+8\u00a0L'],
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
  [{ type: 'newer_type', summary: 'The server’s text' }, 'The server’s text', '8\u00a0L'],
])('%j reads "%s"', (overrides, title, value) => {
  expect(describeEntry(buildActivityEntry(overrides), t)).toMatchObject({ title, value });
});

test('a send shows its current status', () => {
  const entry = buildActivityEntry({ type: 'send', sendStatus: 'expired' });

  expect(describeEntry(entry, t).subtitle).toBe('Unleaded · Expired');
});

test('a debt is explained', () => {
  expect(describeReceipt(buildActivityEntry({ type: 'debt' }), t).explanation).toMatch(
    /filled 8\sL while it was offline.*other Unleaded passes/,
  );
});

test('an online fill has no explanation', () => {
  const entry = buildActivityEntry({ details: { mode: 'online' } });

  expect(describeReceipt(entry, t).explanation).toBe('');
});

test('the PDF of a reversed fill says so', () => {
  expect(buildReceiptPdf(buildActivityEntry({ isReversed: true }), t).html).toContain('Reversed');
});

test('a name stays text in the PDF', () => {
  const entry = buildActivityEntry({ type: 'receive', counterpartyName: '<b>Farai</b>' });

  expect(buildReceiptPdf(entry, t).html).not.toContain('<b>');
});
