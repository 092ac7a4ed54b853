import { http, HttpResponse } from 'msw';

import { GRADES } from '../../src/constants/grades';
import { buildPassCode } from './fixtures';
import { API_URL, respondWithNotFound, respondWithPage } from './responses';

const REPLACEMENT_SHORT_CODE = 'N3WC0DE456';

const MAX_CHANGE_COUNT = 100;

// A new token is no change to the pass.
const serializePass = (pass) => JSON.stringify({ ...pass, offlineValidUntil: null });

function listFirstPasses(passes) {
  const activePasses = passes
    .filter(({ status }) => status === 'active')
    .sort((first, second) => Date.parse(first.expiresAt) - Date.parse(second.expiresAt));
  return GRADES.flatMap((grade) => activePasses.find((pass) => pass.grade === grade) ?? []);
}

/** Finds the changes by comparing the passes with a snapshot from the time of the cursor. */
function createChangesResolver(database) {
  const snapshots = new Map();

  return ({ request }) => {
    const previous = snapshots.get(new URL(request.url).searchParams.get('cursor'));
    const current = new Map(database.passes.map((pass) => [pass.id, serializePass(pass)]));
    const cursor = new Date(database.now + snapshots.size).toISOString();
    snapshots.set(cursor, current);
    const changedPasses = database.passes.filter(({ id }) => previous?.get(id) !== current.get(id));
    const isComplete = Boolean(previous) && changedPasses.length <= MAX_CHANGE_COUNT;

    return HttpResponse.json({
      results: [
        ...new Set([...listFirstPasses(database.passes), ...(isComplete ? changedPasses : [])]),
      ],
      removedIds: isComplete ? [...previous.keys()].filter((id) => !current.has(id)) : [],
      cursor,
      isComplete,
      isNewWallet: database.passes.length === 0,
    });
  };
}

/** The pass's sale, after a movement for each of `redemptions`. */
function listMovements(pass, redemptions) {
  const fills = redemptions.map((redemption) => ({
    id: redemption.id,
    type: 'redemption',
    litres: `-${redemption.litres}`,
    at: redemption.redeemedAt,
    redemption,
  }));
  const sale = { id: pass.id, type: 'sale', litres: pass.originalLitres, at: pass.createdAt };
  return [...fills, { ...sale, redemption: null }];
}

export function createPassesHandlers(database) {
  const listRedemptions = (passId) =>
    database.redemptions.filter((redemption) => redemption.passId === passId);
  const findPass = (passId) => database.passes.find((pass) => pass.id === passId);

  return [
    http.get(`${API_URL}/passes`, ({ request }) => {
      const { searchParams } = new URL(request.url);
      const matches = (name, value) => searchParams.get(name)?.split(',').includes(value) ?? true;
      return respondWithPage(
        request,
        database.passes.filter(({ id, status }) => matches('status', status) && matches('ids', id)),
      );
    }),

    http.get(`${API_URL}/passes/changes`, createChangesResolver(database)),

    http.patch(`${API_URL}/passes/:passId`, async ({ request, params }) =>
      HttpResponse.json(Object.assign(findPass(params.passId), await request.json())),
    ),

    http.get(`${API_URL}/passes/:passId`, ({ params }) => {
      const pass = findPass(params.passId);
      return pass ? HttpResponse.json(pass) : respondWithNotFound();
    }),

    http.get(`${API_URL}/passes/:passId/redemptions`, ({ request, params }) =>
      respondWithPage(request, listRedemptions(params.passId)),
    ),

    http.get(`${API_URL}/passes/:passId/movements`, ({ request, params: { passId } }) =>
      findPass(passId)
        ? respondWithPage(request, listMovements(findPass(passId), listRedemptions(passId)))
        : respondWithNotFound(),
    ),

    http.post(`${API_URL}/passes/:passId/replace-code`, ({ params }) => {
      const pass = findPass(params.passId);
      Object.assign(pass, buildPassCode({ ...pass, shortCode: REPLACEMENT_SHORT_CODE }));
      return HttpResponse.json(pass);
    }),
  ];
}
