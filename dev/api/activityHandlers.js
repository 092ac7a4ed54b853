import { http, HttpResponse } from 'msw';

import { addMonths, toMonth } from '../../src/features/Activity/months';
import { getTimeAfter, HOUR_MS, NO_SAVINGS } from './fixtures';
import { API_URL, respondWithError, respondWithPage } from './responses';

export const STATEMENT_CSV = 'Time (Harare),Type\r\n2027-01-10 08:41:00,Fill\r\n';
export const SELLER = { name: 'Zadza Fuel', address: '12 Samora Machel Ave', taxNumber: '2000001' };

const PAGE_SIZE = 30;
const NO_TOTALS = {
  ...NO_SAVINGS,
  spent: '0.00',
  refunded: '0.00',
  litresBought: '0.0',
  litresUsed: '0.0',
};

/** By default, a fill of 8 L an hour ago. */
export function buildActivityEntry(overrides) {
  return {
    id: crypto.randomUUID(),
    type: 'redeem',
    refId: crypto.randomUUID(),
    reference: 'ZD-48213907',
    receiptNumber: 'R-00001042',
    summary: 'Filled 8 L Unleaded at Avondale Service Station',
    grade: 'unleaded',
    litres: '8.0',
    amount: null,
    counterpartyName: null,
    isReversed: false,
    sendStatus: null,
    details: { stationName: 'Avondale Service Station', remainingLitres: '12.0' },
    at: getTimeAfter(-HOUR_MS),
    ...overrides,
  };
}

function matchesFilters(entry, { type, grade, month, refId }) {
  return (
    (!type || type.split(',').includes(entry.type)) &&
    (!grade || grade === entry.grade) &&
    (!month || month === toMonth(entry.at)) &&
    (!refId || refId === entry.refId)
  );
}

const readQuery = (request) => Object.fromEntries(new URL(request.url).searchParams);

/** `database.activity` is newest first; `database.monthTotals` is keyed by month. */
export function createActivityHandlers(database) {
  Object.assign(database, { activity: [], monthTotals: {} });

  return [
    http.get(`${API_URL}/activity`, ({ request }) => {
      const entries = database.activity.filter((row) => matchesFilters(row, readQuery(request)));
      return respondWithPage(request, entries, PAGE_SIZE);
    }),

    http.get(`${API_URL}/activity/totals`, ({ request }) => {
      const rows = [-5, -4, -3, -2, -1, 0]
        .map((offset) => addMonths(readQuery(request).lastMonth, offset))
        .map((month) => ({ month, ...NO_TOTALS, ...database.monthTotals[month] }));
      return respondWithPage(request, rows);
    }),

    http.get(`${API_URL}/seller`, () => HttpResponse.json(SELLER)),

    http.get(`${API_URL}/activity/:entryId`, ({ params }) => {
      const entry = database.activity.find(({ id }) => id === params.entryId);
      return entry ? HttpResponse.json(entry) : respondWithError(404, 'activity_not_found');
    }),

    http.post(`${API_URL}/statements`, async ({ request }) => {
      const { month } = await request.json();
      database.statement = { id: crypto.randomUUID(), month, isReady: false };
      return HttpResponse.json(database.statement, { status: 202 });
    }),

    http.get(`${API_URL}/statements/:statementId`, () =>
      HttpResponse.json({ ...database.statement, isReady: true }),
    ),

    http.get(
      `${API_URL}/statements/:statementId/file`,
      () => new HttpResponse(STATEMENT_CSV, { headers: { 'Content-Type': 'text/csv' } }),
    ),
  ];
}
