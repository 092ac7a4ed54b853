import { http, HttpResponse } from 'msw';

import { buildPass, DAY_MS, getTimeAfter } from './fixtures';
import { API_URL, respondWithNotFound, respondWithPage } from './responses';

export const CLAIM_TOKEN = '4QX7M2KD9T1VB8HC5NRW3E';

/** A pending link from someone else, which the database's user can claim. */
export function buildTransfer({ claimToken = CLAIM_TOKEN, ...overrides } = {}) {
  return {
    id: crypto.randomUUID(),
    status: 'pending',
    endReason: null,
    channel: 'link',
    viewerRole: 'recipient',
    grade: 'diesel',
    litres: '5.0',
    debtLitres: '0.0',
    passId: null,
    passExpiresAt: getTimeAfter(365 * DAY_MS),
    senderName: 'Farai Ncube',
    recipientName: null,
    recipientPhone: null,
    toName: null,
    toPhone: null,
    toPhoneEnding: null,
    claimToken,
    claimUrl: `${API_URL}/claim/${claimToken}`,
    expiresAt: getTimeAfter(7 * DAY_MS),
    closedAt: null,
    createdAt: getTimeAfter(0),
    ...overrides,
  };
}

export function createTransfersHandlers(database) {
  database.transfers = [];

  const findPass = (passId) => database.passes.find((pass) => pass.id === passId);
  const findTransfer = (token) => database.transfers.find(({ claimToken }) => claimToken === token);

  function addPass(grade, litres, overrides) {
    const pass = buildPass({ grade, remainingLitres: Number(litres).toFixed(1), ...overrides });
    database.passes.unshift(pass);
    return pass;
  }

  function closePass(passId, status) {
    const pass = findPass(passId);
    const { id, grade, originalLitres } = pass;
    return Object.assign(
      pass,
      buildPass({ id, grade, originalLitres, status, remainingLitres: '0.0' }),
    );
  }

  function closeTransfer(token, status, overrides) {
    const changes = { status, closedAt: getTimeAfter(0), ...overrides };
    return HttpResponse.json(Object.assign(findTransfer(token), changes));
  }

  const listTransfers = (name, predicate) =>
    http.get(`${API_URL}/transfers/${name}`, ({ request }) =>
      respondWithPage(request, database.transfers.filter(predicate)),
    );

  return [
    http.post(`${API_URL}/passes/:passId/split`, async ({ request, params }) => {
      const { portions } = await request.json();
      const { grade } = closePass(params.passId, 'split');
      const passes = portions.map((litres) => addPass(grade, litres));
      return HttpResponse.json({ passes }, { status: 201 });
    }),

    http.post(`${API_URL}/passes/merge`, async ({ request }) => {
      const { passIds } = await request.json();
      const litres = passIds.reduce((sum, id) => sum + Number(findPass(id).remainingLitres), 0);
      const [{ grade }] = passIds.map((passId) => closePass(passId, 'merged'));
      return HttpResponse.json(addPass(grade, litres, { parentIds: passIds }), { status: 201 });
    }),

    http.post(`${API_URL}/passes/:passId/refund`, ({ params }) =>
      HttpResponse.json(closePass(params.passId, 'void')),
    ),

    http.post(`${API_URL}/transfers`, async ({ request }) => {
      const { passId, litres, toName = null, toPhone = null } = await request.json();
      const { grade, remainingLitres } = findPass(passId);
      closePass(passId, 'split');
      if (Number(remainingLitres) > Number(litres)) {
        addPass(grade, remainingLitres - litres);
      }
      const transfer = buildTransfer({
        viewerRole: 'sender',
        channel: toPhone ? 'sms' : 'link',
        passId: addPass(grade, litres, { status: 'pending_transfer' }).id,
        grade,
        litres,
        toName,
        toPhone,
      });
      database.transfers.unshift(transfer);
      return HttpResponse.json(transfer, { status: 201 });
    }),

    listTransfers(
      'incoming',
      ({ status, channel, viewerRole }) =>
        status === 'pending' && channel === 'sms' && viewerRole === 'recipient',
    ),
    listTransfers(
      'outcomes',
      ({ status, viewerRole }) =>
        viewerRole === 'sender' && ['claimed', 'declined', 'expired'].includes(status),
    ),

    http.get(`${API_URL}/passes/:passId/transfer`, ({ params }) => {
      const transfer = database.transfers.find(({ passId }) => passId === params.passId);
      return transfer ? HttpResponse.json(transfer) : respondWithNotFound();
    }),

    http.get(`${API_URL}/transfers/:token`, ({ request, params }) => {
      const transfer = findTransfer(params.token);
      if (!transfer) {
        return respondWithNotFound();
      }
      const viewerRole = request.headers.has('Authorization') ? transfer.viewerRole : 'anonymous';
      return HttpResponse.json({ ...transfer, viewerRole });
    }),

    http.post(`${API_URL}/transfers/:token/claim`, ({ params }) => {
      const { grade, litres } = findTransfer(params.token);
      return closeTransfer(params.token, 'claimed', { passId: addPass(grade, litres).id });
    }),
    http.post(`${API_URL}/transfers/:token/decline`, ({ params }) =>
      closeTransfer(params.token, 'declined'),
    ),
    http.post(`${API_URL}/transfers/:token/cancel`, ({ params }) =>
      closeTransfer(params.token, 'cancelled'),
    ),
  ];
}
