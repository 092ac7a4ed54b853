import { http, HttpResponse } from 'msw';

import { getTimeAfter } from './fixtures';
import { API_URL, respondWithError, respondWithNoContent, respondWithPage } from './responses';
import { buildStation } from './stationsHandlers';

const STATION_URL = `${API_URL}/managed-stations/:stationId`;
const NO_SALES = { fillCount: 0, unpricedFillCount: 0, litres: '0.0', amount: '0.00' };

/** A station with what its manager's routes return. `salesByDay` maps a day to its total. */
export function buildManagedStation(overrides) {
  const staff = { attendants: [], invites: [] };
  const records = { salesByDay: {}, statements: [], lines: [], heldFills: [] };
  return buildStation({ active: true, ...staff, ...records, ...overrides });
}

export function buildStaffMember(overrides) {
  return {
    id: crypto.randomUUID(),
    name: 'Rumbi Zhou',
    phone: '+263771000002',
    hasOpenShift: false,
    devices: [],
    ...overrides,
  };
}

export function buildStationStatement(overrides) {
  return {
    id: crypto.randomUUID(),
    weekStart: '2026-12-28',
    lastDay: '2027-01-03',
    state: 'due',
    litres: '8.0',
    amount: '12.80',
    commission: '0.40',
    broughtForwardAmount: '0.00',
    amountDue: '12.40',
    dueOn: '2027-01-13',
    paidAt: null,
    paymentReference: '',
    ...overrides,
  };
}

export function buildStatementLine(overrides) {
  const fill = {
    id: crypto.randomUUID(),
    reference: 'ZD-48213907',
    grade: 'unleaded',
    litres: '8.0',
    pricePerLitre: '1.6000',
    attendantName: 'Rumbi Zhou',
    attendantPhoneEnding: '002',
    redeemedAt: getTimeAfter(0),
  };
  const amounts = { litres: '8.0', amount: '12.80', commission: '0.40' };
  return { id: 1, kind: 'fill', ...amounts, fill, caseId: null, ...overrides };
}

export function buildHeldFill(overrides) {
  const decision = { conflictReason: 'code_used', payableLitres: '0.0', outcome: 'waiting' };
  return { ...buildStatementLine().fill, ...decision, ...overrides };
}

export function createManagerHandlers(database) {
  database.managedStations ??= [];
  const findStation = ({ stationId }) =>
    database.managedStations.find(({ id }) => id === stationId);

  return [
    http.get(`${API_URL}/managed-stations`, ({ request }) =>
      respondWithPage(request, database.managedStations),
    ),

    http.get(`${STATION_URL}/sales`, ({ request, params }) => {
      const day = new URL(request.url).searchParams.get('day');
      const total = { ...NO_SALES, ...findStation(params).salesByDay[day] };
      return HttpResponse.json({ day, total, grades: [], attendants: [], shifts: [] });
    }),

    http.get(`${STATION_URL}/staff`, ({ params }) => {
      const { attendants, invites } = findStation(params) ?? {};
      return attendants
        ? HttpResponse.json({ attendants, invites, asOf: getTimeAfter(0) })
        : respondWithError(404, 'not_found');
    }),

    http.delete(`${STATION_URL}/attendants/:attendantId`, ({ params }) => {
      const station = findStation(params);
      station.attendants = station.attendants.filter(({ id }) => id !== params.attendantId);
      return respondWithNoContent();
    }),

    http.get(`${STATION_URL}/statements`, ({ request, params }) =>
      respondWithPage(request, findStation(params).statements),
    ),

    http.get(`${STATION_URL}/statements/:statementId`, ({ params }) => {
      const statement = findStation(params).statements.find(({ id }) => id === params.statementId);
      return HttpResponse.json({ ...statement, heldFillCount: 0 });
    }),

    http.get(`${STATION_URL}/statements/:statementId/lines`, ({ request, params }) =>
      respondWithPage(request, findStation(params).lines),
    ),

    http.get(`${STATION_URL}/held-fills`, ({ request, params }) =>
      respondWithPage(request, findStation(params).heldFills),
    ),

    http.put(`${STATION_URL}/stock`, async ({ request, params }) => {
      const { grade, inStock } = await request.json();
      const station = findStation(params);
      const otherGrades = station.grades.filter((other) => other !== grade);
      station.grades = inStock ? [...otherGrades, grade] : otherGrades;
      return HttpResponse.json(station);
    }),
  ];
}
