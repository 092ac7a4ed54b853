import { buildUser } from '../../../dev/api/fixtures';
import {
  buildBuyerDefaults,
  buildOfferedMethods,
  buildPrices,
  buildSavedMethod,
} from '../../../dev/api/purchasesHandlers';
import {
  calculateExpiryDay,
  createDraft,
  findOrderBlocker,
  resolveOrder,
  toPurchaseRequest,
} from './order';

function buildOrder(params, data) {
  return resolveOrder(createDraft(params), {
    prices: buildPrices(),
    offeredMethods: buildOfferedMethods(),
    savedMethods: [],
    user: buildUser(),
    ...data,
  });
}

test('the total is rounded half up, as on the server', () => {
  const prices = buildPrices({ unleaded: { pricePerLitre: '1.6010' } });

  expect(buildOrder({ litres: 5 }, { prices }).totalCents).toBe(801);
});

test("the grade of the user's latest pass is preselected", () => {
  expect(buildOrder({}, { latestGrade: 'diesel' }).grade).toBe('diesel');
});

test('a chosen grade that is no longer on sale blocks the order', () => {
  const prices = buildPrices({ diesel: { onSale: false } });

  expect(findOrderBlocker(buildOrder({ grade: 'diesel' }, { prices }))).toBe('grade');
});

test('credit pays its part and the wallet the remainder', () => {
  const order = buildOrder({ useCredit: true }, { user: buildUser({ creditBalance: '4.80' }) });

  expect(order).toMatchObject({ totalCents: 3200, creditCents: 480, chargeCents: 2720 });
});

test('an order that credit covers names no method', () => {
  const order = buildOrder({ useCredit: true }, { user: buildUser({ creditBalance: '50.00' }) });

  expect(toPurchaseRequest(order)).toEqual({
    grade: 'unleaded',
    litres: 20,
    useCredit: true,
    expectedAmount: '32.00',
    expectedCreditAmount: '32.00',
  });
});

describe('after a purchase with credit', () => {
  const data = {
    user: buildUser({ creditBalance: '50.00' }),
    defaults: buildBuyerDefaults({ lastPurchase: { grade: 'diesel', litres: 10 } }),
    lastOrder: { amount: { unit: 'litres', text: '10' }, litres: 10, useCredit: true },
  };

  test('the next order repeats it', () => {
    expect(buildOrder({}, data)).toMatchObject({ creditCents: 1520, repeatsCreditPurchase: true });
  });

  test('credit can be switched off', () => {
    expect(buildOrder({ useCredit: false }, data).creditCents).toBe(0);
  });

  test.each([{ litres: 20 }, { grade: 'blend' }, { recipientId: 'relative' }])(
    'an order with %j is not a repeat',
    (params) => {
      expect(buildOrder(params, data).repeatsCreditPurchase).toBe(false);
    },
  );
});

test('a default card is preselected', () => {
  const card = buildSavedMethod({ method: 'card', isDefault: true });

  const request = toPurchaseRequest(buildOrder({}, { savedMethods: [card] }));

  expect(request).toMatchObject({ method: 'card', savedCardId: card.id, walletPhone: undefined });
});

test('a paused method is not preselected', () => {
  const offeredMethods = buildOfferedMethods(['ecocash']);

  expect(buildOrder({}, { offeredMethods }).option.method).toBe('innbucks');
});

test('a chosen method that pauses blocks the order', () => {
  const offeredMethods = buildOfferedMethods(['ecocash']);

  expect(findOrderBlocker(buildOrder({ method: 'ecocash' }, { offeredMethods }))).toBe(
    'pausedMethod',
  );
});

describe('the last order', () => {
  const card = buildSavedMethod({ method: 'card' });
  const data = {
    savedMethods: [card],
    defaults: buildBuyerDefaults({
      lastPurchase: { grade: 'diesel', litres: 13 },
      preferredMethod: { method: 'card', savedCardId: card.id, walletPhone: null },
    }),
  };
  const amount = { unit: 'dollars', text: '20' };

  test('supplies the grade, litres and method', () => {
    expect(toPurchaseRequest(buildOrder({}, data))).toMatchObject({
      grade: 'diesel',
      litres: 13,
      savedCardId: card.id,
    });
  });

  test('is repeated in dollars if this phone placed it so', () => {
    expect(buildOrder({}, { ...data, lastOrder: { amount, litres: 13 } }).amount).toEqual(amount);
  });

  test('is repeated in litres if another phone placed it', () => {
    expect(buildOrder({}, { ...data, lastOrder: { amount, litres: 12 } }).amount.text).toBe('13');
  });
});

test('a user with a foreign number must enter a wallet number', () => {
  const order = buildOrder({}, { user: buildUser({ phone: '+27821234567' }) });

  expect(findOrderBlocker(order)).toBe('walletPhone');
});

test('an order for a recipient who was removed is not bought for the buyer', () => {
  expect(findOrderBlocker(buildOrder({ recipientId: 'id' }, { recipients: [] }))).toBe('recipient');
});

test.each([
  ['2027-02-28T22:30:00Z', '2028-03-01'],
  ['2028-02-29T10:00:00Z', '2029-02-28'],
])('a pass that is bought at %s lasts until %s', (time, expectedDay) => {
  expect(calculateExpiryDay(time)).toBe(expectedDay);
});
