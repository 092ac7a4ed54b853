import { http, HttpResponse } from 'msw';

import { buildPass, getTimeAfter } from './fixtures';
import {
  API_URL,
  respondWithError,
  respondWithNoContent,
  respondWithNotFound,
  respondWithPage,
} from './responses';

export const PAYMENT_CODE = '482913';

const PAYMENT_WINDOW_MS = 10 * 60 * 1000;
const PRICES = { diesel: '1.5200', blend: '1.5600', unleaded: '1.6000' };
const NO_ACTION_FIELDS = {
  code: null,
  qrImage: null,
  otpReference: null,
  url: null,
  returnUrl: null,
};
const NEXT_ACTIONS = {
  ecocash: { type: 'approve_prompt' },
  innbucks: {
    type: 'pay_code',
    code: '700000001',
    qrImage: 'iVBORw0KGgo=',
    url: 'com.innbucks.customer://purchase?paymentToken=700000001',
  },
  omari: { type: 'enter_otp', otpReference: 'A1B2' },
  card: {
    type: 'open_card_form',
    url: `${API_URL}/card-payments/token`,
    returnUrl: 'zadza://payments/id',
  },
};
const BANK_TRANSFER = {
  account: {
    bankName: 'Example Bank',
    accountName: 'Zadza',
    accountNumber: '0012345678901',
    branch: null,
    swiftCode: null,
  },
  reference: '7K4M-Q2XH',
  recentDeposits: [],
};

export function buildPrices(overridesByGrade = {}) {
  return Object.entries(PRICES).map(([grade, pricePerLitre]) => ({
    grade,
    pricePerLitre,
    effectiveFrom: getTimeAfter(0),
    onSale: true,
    ...overridesByGrade[grade],
  }));
}

export function buildOfferedMethods(pausedMethods = []) {
  return Object.keys(NEXT_ACTIONS).map((method) => ({
    method,
    isPaused: pausedMethods.includes(method),
    isFailing: pausedMethods.includes(method),
    canBeSaved: true,
  }));
}

export function buildBuyerDefaults({ availableLitres = 2000, ...overrides } = {}) {
  return {
    limits: Object.keys(PRICES).map((grade) => ({ grade, availableLitres })),
    lastPurchase: null,
    preferredMethod: null,
    takesBankTransfers: true,
    ...overrides,
  };
}

export function buildSavedMethod(overrides) {
  return {
    id: crypto.randomUUID(),
    method: 'ecocash',
    walletPhone: null,
    cardBrand: null,
    cardLastDigits: null,
    isDefault: false,
    ...overrides,
  };
}

export function buildPurchase({ method = 'ecocash', status = 'pending', ...overrides } = {}) {
  return {
    id: crypto.randomUUID(),
    reference: 'ZD-482139071245',
    grade: 'unleaded',
    litres: 20,
    pricePerLitre: PRICES.unleaded,
    amount: '32.00',
    creditAmount: '0.00',
    chargeAmount: '32.00',
    currency: 'USD',
    method,
    walletPhone: '+263770000001',
    providerRef: null,
    status,
    passId: null,
    failureCode: null,
    failureReason: null,
    providerReason: null,
    nextAction: status === 'pending' ? { ...NO_ACTION_FIELDS, ...NEXT_ACTIONS[method] } : null,
    delivery: null,
    creditedAmount: '0.00',
    needsReview: false,
    isRejected: false,
    isChargedBack: false,
    repaidLitres: '0.0',
    createdAt: getTimeAfter(0),
    expiresAt: getTimeAfter(PAYMENT_WINDOW_MS),
    paidAt: null,
    ...overrides,
  };
}

/** Marks `purchase` paid and gives the user its pass. */
export function completePurchase(database, purchase) {
  const pass = buildPass({ grade: purchase.grade, remainingLitres: purchase.litres.toFixed(1) });
  database.passes.unshift(pass);
  const changes = { status: 'paid', nextAction: null, passId: pass.id, paidAt: getTimeAfter(0) };
  return Object.assign(purchase, changes);
}

export function failPurchase(purchase, failureCode) {
  return Object.assign(purchase, { status: 'failed', nextAction: null, failureCode });
}

function createOrderHandlers(database) {
  function addPurchase(purchase) {
    database.purchases.unshift(purchase);
    const isCoveredByCredit = purchase.method === null;
    const body = isCoveredByCredit ? completePurchase(database, purchase) : purchase;
    return HttpResponse.json(body, { status: 201 });
  }

  function withPurchase(resolve) {
    return ({ params, request }) => {
      const purchase = database.purchases.find(({ id }) => id === params.purchaseId);
      return purchase ? resolve(purchase, request) : respondWithNotFound();
    };
  }

  return [
    http.post(`${API_URL}/purchases`, async ({ request }) => {
      const order = await request.json();
      return addPurchase(
        buildPurchase({
          grade: order.grade,
          litres: order.litres,
          method: order.method ?? null,
          walletPhone: order.walletPhone ?? null,
          amount: order.expectedAmount,
          creditAmount: order.expectedCreditAmount,
          chargeAmount: (order.expectedAmount - order.expectedCreditAmount).toFixed(2),
        }),
      );
    }),
    http.post(`${API_URL}/purchases/bulk`, async ({ request }) => {
      const { grade, litres } = await request.json();
      const purchases = Array.from({ length: litres / 1000 }, () =>
        completePurchase(database, buildPurchase({ grade, litres: 1000, amount: '1600.00' })),
      );
      return HttpResponse.json({ purchases }, { status: 201 });
    }),
    http.get(`${API_URL}/purchases/pending`, ({ request }) =>
      respondWithPage(
        request,
        database.purchases.filter(({ status }) => status === 'pending'),
      ),
    ),
    http.get(
      `${API_URL}/purchases/:purchaseId`,
      withPurchase((purchase) => HttpResponse.json(purchase)),
    ),
    http.post(
      `${API_URL}/purchases/:purchaseId/otp`,
      withPurchase(async (purchase, request) =>
        (await request.json()).code === PAYMENT_CODE
          ? HttpResponse.json(completePurchase(database, purchase))
          : respondWithError(400, 'payment_code_incorrect', { details: { attemptsLeft: 2 } }),
      ),
    ),
    http.post(
      `${API_URL}/purchases/:purchaseId/check`,
      withPurchase((purchase) => HttpResponse.json(purchase)),
    ),
    http.post(
      `${API_URL}/purchases/:purchaseId/cancel`,
      withPurchase((purchase) => HttpResponse.json(failPurchase(purchase, 'cancelled'))),
    ),
    http.post(
      `${API_URL}/purchases/:purchaseId/retry`,
      withPurchase(({ method }) => addPurchase(buildPurchase({ method }))),
    ),
  ];
}

function createSavedMethodHandlers(database) {
  return [
    http.get(`${API_URL}/payment-methods`, ({ request }) =>
      respondWithPage(request, database.savedMethods),
    ),
    http.post(`${API_URL}/payment-methods`, async ({ request }) => {
      const wallet = buildSavedMethod(await request.json());
      database.savedMethods.push(wallet);
      return HttpResponse.json(wallet, { status: 201 });
    }),
    http.post(`${API_URL}/payment-methods/:id/default`, ({ params }) => {
      database.savedMethods.forEach((method) => (method.isDefault = method.id === params.id));
      return HttpResponse.json(database.savedMethods.find(({ isDefault }) => isDefault));
    }),
    http.delete(`${API_URL}/payment-methods/:id`, ({ params }) => {
      database.savedMethods = database.savedMethods.filter(({ id }) => id !== params.id);
      return respondWithNoContent();
    }),
  ];
}

export function createPurchasesHandlers(database) {
  Object.assign(database, {
    prices: buildPrices(),
    offeredMethods: buildOfferedMethods(),
    buyerDefaults: buildBuyerDefaults(),
    savedMethods: [],
    purchases: [],
  });

  return [
    http.get(`${API_URL}/prices`, ({ request }) => respondWithPage(request, database.prices)),
    http.get(`${API_URL}/purchases/methods`, ({ request }) =>
      respondWithPage(request, database.offeredMethods),
    ),
    http.get(`${API_URL}/prices/history`, ({ request }) =>
      respondWithPage(request, database.prices),
    ),
    http.get(`${API_URL}/purchases/defaults`, () => HttpResponse.json(database.buyerDefaults)),
    http.get(`${API_URL}/bank-transfer`, () => HttpResponse.json(BANK_TRANSFER)),
    ...createOrderHandlers(database),
    ...createSavedMethodHandlers(database),
  ];
}
