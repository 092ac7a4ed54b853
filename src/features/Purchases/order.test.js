import { buildUser } from '../../../dev/api/fixtures';
import {
  buildOfferedMethods,
  buildPrices,
  buildSavedMethod,
} from '../../../dev/api/purchasesHandlers';
import {
  createDraft,
  findOrderBlocker,
  parsePurchaseLitres,
  resolveOrder,
  toPurchaseRequest,
} from './order';

function resolve(params, data) {
  return resolveOrder(createDraft(params), {
    prices: buildPrices(),
    offeredMethods: buildOfferedMethods(),
    savedMethods: [],
    user: buildUser(),
    ...data,
  });
}

test.each([
  ['5', 5],
  ['1000', 1000],
  [' 20 L', 20],
  ['20,0', 20],
])('%j is %d litres', (text, litres) => {
  expect(parsePurchaseLitres(text)).toEqual({ litres });
});

test.each([
  ['', 'required'],
  ['4', 'tooFew'],
  ['1001', 'tooMany'],
  ['12.5', 'notWhole'],
  ['1,000', 'notWhole'],
  ['-20', 'notWhole'],
])('%j is refused as %s', (text, reason) => {
  expect(parsePurchaseLitres(text).errorKey).toContain(reason);
});

test('the total is rounded half up, as on the server', () => {
  const prices = buildPrices({ unleaded: { pricePerLitre: '1.6010' } });

  expect(resolve({ litres: 5 }, { prices }).totalCents).toBe(801);
});

test("the grade of the user's latest pass is preselected", () => {
  expect(resolve({}, { latestGrade: 'diesel' }).grade).toBe('diesel');
});

test('a chosen grade that is no longer on sale blocks the order', () => {
  const prices = buildPrices({ diesel: { onSale: false } });

  expect(findOrderBlocker(resolve({ grade: 'diesel' }, { prices }))).toContain('blockers.grade');
});

test('credit pays its part and the wallet the remainder', () => {
  const order = resolve({ useCredit: true }, { user: buildUser({ creditBalance: '4.80' }) });

  expect(order).toMatchObject({ totalCents: 3200, creditCents: 480, chargeCents: 2720 });
});

test('an order that credit covers names no method', () => {
  const order = resolve({ useCredit: true }, { user: buildUser({ creditBalance: '50.00' }) });

  expect(toPurchaseRequest(order)).toEqual({
    grade: 'unleaded',
    litres: 20,
    useCredit: true,
    expectedAmount: '32.00',
    expectedCreditAmount: '32.00',
  });
});

test('a default card is preselected', () => {
  const card = buildSavedMethod({ method: 'card', isDefault: true });

  const request = toPurchaseRequest(resolve({}, { savedMethods: [card] }));

  expect(request).toMatchObject({ method: 'card', savedCardId: card.id, walletPhone: undefined });
});

test('a paused method is never selected', () => {
  const offeredMethods = buildOfferedMethods(['ecocash']);

  expect(resolve({ method: 'ecocash' }, { offeredMethods }).option.method).toBe('innbucks');
});

test('a user with a foreign number must enter a wallet number', () => {
  const order = resolve({}, { user: buildUser({ phone: '+27821234567' }) });

  expect(findOrderBlocker(order)).toContain('blockers.walletPhone');
});
