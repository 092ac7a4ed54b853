import { http, HttpResponse } from 'msw';

import { getTimeAfter, HOUR_MS } from './fixtures';
import { API_URL, respondWithError, respondWithPage } from './responses';

export function buildCase(overrides) {
  return {
    id: crypto.randomUUID(),
    status: 'open',
    topic: 'wrong_litres',
    description: 'The pump showed 8 L.',
    subjectId: crypto.randomUUID(),
    reference: 'ZD-48213907',
    activityId: null,
    answer: '',
    answeredAt: null,
    createdAt: getTimeAfter(0),
    ...overrides,
  };
}

export function buildPayout(overrides) {
  return {
    id: crypto.randomUUID(),
    amount: '32.00',
    method: 'ecocash',
    walletPhone: '+263771234567',
    status: 'waiting',
    payableFrom: getTimeAfter(72 * HOUR_MS),
    paymentReference: '',
    closedAt: null,
    createdAt: getTimeAfter(0),
    ...overrides,
  };
}

/** `database.cases` and `database.payouts` are newest first. */
export function createSupportHandlers(database) {
  Object.assign(database, { cases: [], payouts: [] });

  return [
    http.get(`${API_URL}/cases`, ({ request }) => {
      const subjectId = new URL(request.url).searchParams.get('subjectId');
      const cases = database.cases.filter((row) => !subjectId || row.subjectId === subjectId);
      return respondWithPage(request, cases);
    }),

    http.post(`${API_URL}/cases`, async ({ request }) => {
      const { activityId, topic, description } = await request.json();
      const { id, refId } = database.activity.find((entry) => entry.id === String(activityId));
      database.cases.unshift(buildCase({ activityId: id, subjectId: refId, topic, description }));
      return HttpResponse.json(database.cases[0], { status: 201 });
    }),

    http.get(`${API_URL}/cases/:caseId`, ({ params }) => {
      const supportCase = database.cases.find(({ id }) => id === params.caseId);
      return supportCase ? HttpResponse.json(supportCase) : respondWithError(404, 'case_not_found');
    }),

    http.get(`${API_URL}/payouts`, ({ request }) => respondWithPage(request, database.payouts)),

    http.post(`${API_URL}/payouts`, async ({ request }) => {
      database.payouts.unshift(buildPayout(await request.json()));
      database.user.creditBalance = '0.00';
      return HttpResponse.json(database.payouts[0], { status: 201 });
    }),

    http.post(`${API_URL}/payouts/:payoutId/cancel`, ({ params }) => {
      const payout = database.payouts.find(({ id }) => id === params.payoutId);
      if (payout.status !== 'waiting') {
        return respondWithError(409, 'payout_changed');
      }
      Object.assign(payout, { status: 'cancelled', closedAt: getTimeAfter(0) });
      database.user.creditBalance = payout.amount;
      return HttpResponse.json(payout);
    }),
  ];
}
