import { http, HttpResponse } from 'msw';

import { buildPass, DAY_MS, getTimeAfter } from './fixtures';
import { API_URL, respondWithNoContent, respondWithPage } from './responses';
import { CLAIM_TOKEN } from './transfersHandlers';

export const DRIVER_STATEMENT_CSV = 'Driver,Litres\r\nFarai Chikore,8.0\r\n';

const LAST_SEND = { grade: 'diesel', litres: '20.0', at: getTimeAfter(-DAY_MS) };
const DRIVER_FILL_FIELDS = {
  cost: '12.80',
  plate: 'AFG 4821',
  odometerKm: null,
  litresPer100Km: null,
  anomaly: null,
};

const sumLitres = (rows, key) => rows.reduce((sum, row) => sum + Number(row[key]), 0).toFixed(1);

export function buildRecipient(overrides) {
  return {
    id: crypto.randomUUID(),
    name: 'Farai Chikore',
    phone: '+263771234567',
    plate: 'AFG 4821',
    deliveryMethod: 'code',
    language: '',
    isDriver: true,
    fillLimitLitres: null,
    dailyLimitLitres: null,
    requiresOdometer: false,
    isRemoved: false,
    lastSend: null,
    ...overrides,
  };
}

/** The body of `GET /drivers/:id`: a driver who has used 8 L of 20. */
export function buildDriverDetail(overrides) {
  const litres = { assignedLitres: '20.0', usedLitres: '8.0', leftLitres: '12.0' };
  const grades = [{ grade: 'diesel', ...litres }];
  const pass = buildPass({ grade: 'diesel', originalLitres: '20.0', remainingLitres: '12.0' });
  return {
    driver: { ...buildRecipient({ lastSend: LAST_SEND, ...overrides }), ...litres, grades },
    passes: [{ ...pass, shortCodeMinute: null }],
    usualLitresPer100Km: null,
  };
}

/** The body of `GET /batches/:id`. Each row is `{recipient, litres, status}`. */
export function buildBatchDetail({ kind = 'driver_pass', grade = 'diesel', rows }) {
  const openStatus = kind === 'gift' ? 'pending' : 'active';
  return {
    batch: {
      id: crypto.randomUUID(),
      kind,
      grade,
      litres: sumLitres(rows, 'litres'),
      recipientCount: rows.length,
      sourcePassIds: [],
      createdAt: getTimeAfter(0),
    },
    outcomes: rows.map(({ recipient, litres, status = openStatus }) => ({
      recipient,
      name: recipient.name,
      litres,
      leftLitres: status === 'active' ? litres : '0.0',
      status,
      passId: crypto.randomUUID(),
      claimToken: kind === 'gift' ? CLAIM_TOKEN : null,
    })),
  };
}

/** A row of the answer to an import or its preview. */
export function buildImportRow(overrides) {
  const { name, phone, plate } = buildRecipient();
  const limits = { fillLimitLitres: null, dailyLimitLitres: null };
  return {
    lineNumber: 2,
    name,
    phone,
    plate,
    ...limits,
    recipientId: null,
    error: null,
    ...overrides,
  };
}

function createRecipientHandlers(database) {
  const findRecipient = (recipientId) => database.recipients.find(({ id }) => id === recipientId);

  return [
    http.get(`${API_URL}/recipients`, ({ request }) =>
      respondWithPage(request, database.recipients),
    ),

    http.post(`${API_URL}/recipients`, async ({ request }) => {
      const recipient = buildRecipient(await request.json());
      database.recipients.push(recipient);
      return HttpResponse.json(recipient, { status: 201 });
    }),

    http.post(`${API_URL}/recipients/import/preview`, () =>
      HttpResponse.json({ rows: database.importRows }),
    ),

    http.post(`${API_URL}/recipients/import`, () =>
      HttpResponse.json({ rows: database.importRows }, { status: 201 }),
    ),

    http.patch(`${API_URL}/recipients/:id`, async ({ request, params }) =>
      HttpResponse.json(Object.assign(findRecipient(params.id), await request.json())),
    ),

    http.delete(`${API_URL}/recipients/:id`, ({ params }) => {
      database.recipients = database.recipients.filter(({ id }) => id !== params.id);
      return respondWithNoContent();
    }),

    http.post(`${API_URL}/batches`, async ({ request }) => {
      const body = await request.json();
      const rows = body.rows.map((row) => ({ ...row, recipient: findRecipient(row.recipientId) }));
      const detail = buildBatchDetail({ ...body, rows });
      database.batchDetails.unshift(detail);
      return HttpResponse.json(detail.batch, { status: 201 });
    }),

    http.post(`${API_URL}/batches/preview`, async ({ request }) => {
      const { rows } = await request.json();
      const expiresAt = getTimeAfter(365 * DAY_MS);
      return HttpResponse.json({
        rows: rows.map(({ recipientId }) => ({ recipientId, expiresAt })),
        fractionLitres: '0.0',
      });
    }),

    http.get(`${API_URL}/batches`, ({ request }) =>
      respondWithPage(
        request,
        database.batchDetails.map(({ batch }) => batch),
      ),
    ),

    http.get(`${API_URL}/batches/:id`, ({ params }) =>
      HttpResponse.json(database.batchDetails.find(({ batch }) => batch.id === params.id)),
    ),
  ];
}

function listBalances(passes) {
  return [...new Set(passes.map(({ grade }) => grade))].map((grade) => ({
    grade,
    litres: sumLitres(
      passes.filter((pass) => pass.grade === grade),
      'remainingLitres',
    ),
  }));
}

function createDriverHandlers(database) {
  const listDrivers = () => database.driverDetails.map(({ driver }) => driver);

  return [
    http.get(`${API_URL}/fleet`, () =>
      HttpResponse.json({
        recipientCount: database.recipients.length,
        driverCount: listDrivers().filter(({ leftLitres }) => Number(leftLitres) > 0).length,
        leftLitres: sumLitres(listDrivers(), 'leftLitres'),
        recentRecipients: database.recipients.filter((row) => row.lastSend && !row.isDriver),
        balances: listBalances(database.driverDetails.flatMap(({ passes }) => passes)),
      }),
    ),

    http.get(`${API_URL}/drivers`, ({ request }) => respondWithPage(request, listDrivers())),

    http.get(
      `${API_URL}/drivers/statement`,
      () => new HttpResponse(DRIVER_STATEMENT_CSV, { headers: { 'Content-Type': 'text/csv' } }),
    ),

    http.get(`${API_URL}/drivers/:id`, ({ params }) =>
      HttpResponse.json(database.driverDetails.find(({ driver }) => driver.id === params.id)),
    ),

    http.get(`${API_URL}/drivers/:id/redemptions`, ({ request }) =>
      respondWithPage(
        request,
        database.redemptions.map((row) => ({ ...DRIVER_FILL_FIELDS, ...row })),
      ),
    ),

    http.post(`${API_URL}/driver-passes/:id/resend-code`, respondWithNoContent),

    http.post(`${API_URL}/driver-passes/:id/revoke`, ({ params }) => {
      const detail = database.driverDetails.find(({ passes }) =>
        passes.some(({ id }) => id === params.id),
      );
      const { remainingLitres } = detail.passes.find(({ id }) => id === params.id);
      detail.passes = detail.passes.filter(({ id }) => id !== params.id);
      detail.driver.leftLitres = sumLitres(detail.passes, 'remainingLitres');
      detail.driver.grades[0].leftLitres = detail.driver.leftLitres;
      return HttpResponse.json({ status: 'revoked', returnedLitres: remainingLitres });
    }),
  ];
}

export function createFleetsHandlers(database) {
  database.recipients ??= [];
  database.driverDetails ??= [];
  database.batchDetails ??= [];
  database.importRows ??= [];

  return [...createRecipientHandlers(database), ...createDriverHandlers(database)];
}
