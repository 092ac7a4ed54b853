import { buildActivityEntry, SELLER } from '../../../dev/api/activityHandlers';
import { buildUser } from '../../../dev/api/fixtures';
import { i18n } from '../../locales/i18n';
import { buildReceiptPdf } from './receiptPdf';
import { describeReceipt } from './receiptText';

const t = i18n.getFixedT('en', 'activity');

const describeEntryWith = (overrides) => describeReceipt(buildActivityEntry(overrides), t);
const buildPdfHtml = (overrides, user = buildUser()) =>
  buildReceiptPdf(buildActivityEntry(overrides), { seller: SELLER, user }, t).html;

test.each([
  ['25.67', 'You saved $3.63'],
  ['22.04', 'The same as the pump price'],
  ['21.04', '$1.00 more than the pump price'],
])('litres that cost $22.04 and are worth %s read "%s"', (pumpValue, title) => {
  expect(describeEntryWith({ details: { pumpValue, cost: '22.04' } }).saving).toMatchObject({
    title,
    message: `$${pumpValue} at the pump.\nThese litres cost $22.04.`,
  });
});

test('a reversed fill does not state the litres that it had left on the pass', () => {
  const { rows } = describeEntryWith({ isReversed: true, details: { remainingLitres: '30.0' } });

  expect(rows.map(({ name }) => name)).not.toContain('balance');
});

test('a reversed fill saved nothing', () => {
  const details = { pumpValue: '25.67', cost: '22.04' };

  expect(describeEntryWith({ isReversed: true, details }).saving).toBeNull();
});

test('a chargeback that took nothing from the buyer states no litres', () => {
  const details = { reason: 'unused', owedLitres: '0.0' };

  const receipt = describeEntryWith({ type: 'chargeback', litres: '0.0', details });

  expect(JSON.stringify(receipt)).not.toContain('0\u00a0L');
});

// Support can refund a pass to someone whom the buyer sent it to.
test.each(['credit', 'credit_owed'])('a %s chargeback does not say who was refunded', (reason) => {
  const receipt = describeEntryWith({ type: 'chargeback', details: { reason } });

  expect(receipt.explanation).toMatch(/^The payment had become credit/);
});

// A chargeback can take the credit back, and does not change this entry.
test('the receipt of a credited payment does not say that it can be spent', () => {
  const receipt = describeEntryWith({ type: 'refund', details: { reason: 'late_payment' } });

  expect(receipt.explanation).toMatch(/so it went to your credit\.$/);
});

test('the receipt of a credited payment does not say that the buyer paid late', () => {
  const receipt = describeEntryWith({ type: 'refund', details: { reason: 'late_payment' } });

  expect(receipt.explanation).toMatch(/^Your payment was confirmed after the order ended/);
});

test('a purchase that was charged back is not described as a fill', () => {
  const receipt = describeEntryWith({ type: 'purchase', isReversed: true });

  expect(receipt.explanation).not.toMatch(/fill/);
});

test.each([
  ['litres_unavailable', /no longer had all those litres/],
  ['code_replaced', /a code that had been replaced/],
  ['own_pass', /checked this fill and charged it/],
])('a debt for %s gives that reason', (reason, expectedText) => {
  expect(describeEntryWith({ type: 'debt', details: { reason } }).explanation).toMatch(
    expectedText,
  );
});

test('a recovery says what is still owed', () => {
  const details = { owedGrade: 'diesel', settledLitres: '5.0', outstandingLitres: '7.0' };

  expect(describeEntryWith({ type: 'debt_recovery', details }).rows).toContainEqual(
    expect.objectContaining({ label: 'Owed after this', value: '7\u00a0L Diesel' }),
  );
});

test('an online fill has no explanation', () => {
  expect(describeEntryWith({ details: { mode: 'online' } }).explanation).toBe('');
});

describe('the PDF', () => {
  test('names the seller and the company', () => {
    const user = buildUser({ companyName: 'Moyo Haulage', taxNumber: '777' });

    expect(buildPdfHtml({}, user)).toMatch(
      /Zadza Fuel.*Tax number 2000001.*Moyo Haulage.*Tax number 777/s,
    );
  });

  test('has a number, and is not a tax invoice', () => {
    expect(buildPdfHtml()).toMatch(/R-00001042.*not a fiscal tax invoice/s);
  });

  test('of a reversed fill says so', () => {
    expect(buildPdfHtml({ isReversed: true })).toContain('Reversed');
  });

  test('keeps a name as text', () => {
    expect(buildPdfHtml({ type: 'receive', counterpartyName: '<b>Farai</b>' })).not.toContain(
      '<b>',
    );
  });
});
