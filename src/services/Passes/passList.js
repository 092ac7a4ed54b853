// The phone's copy of the user's current passes, with the newest pass first.
import { HOUR_MS } from '../../constants/durations';
import { fetchAllPages } from '../pagination';

/** @import { Schemas } from '../endpointTypes' */
/** @typedef {{passes: Schemas['Pass'][], cursor: string | null, isNewWallet?: boolean}} PassList */

const CURRENT_STATUSES = ['active', 'pending_transfer'];
// A token lasts 72 hours, so this renews it after 12.
const MIN_TOKEN_LIFETIME_MS = 60 * HOUR_MS;
// Any other pass gets a new token when it is opened.
const RENEWED_PASS_COUNT = 20;
const STORED_TOKEN_COUNT = 200;
const NO_TOKEN = { offlineToken: null, offlineCapLitres: null, offlineValidUntil: null };

const compareTimes = (first, second) => Date.parse(first) - Date.parse(second);

/** `passes` without `removedIds`, and with the current ones of `changedPasses`. */
export function applyPassChanges(passes, { changedPasses = [], removedIds = [] }) {
  const changedById = new Map(changedPasses.map((pass) => [pass.id, pass]));
  const knownIds = new Set(passes.map(({ id }) => id));
  return [
    ...[...changedById.values()].filter(({ id }) => !knownIds.has(id)),
    ...passes
      .map((pass) => changedById.get(pass.id) ?? pass)
      .filter(({ id }) => changedById.has(id) || !removedIds.includes(id)),
  ]
    .filter(({ status }) => CURRENT_STATUSES.includes(status))
    .sort((first, second) => compareTimes(second.createdAt, first.createdAt));
}

/** The active passes in the order of their likely use: each grade's first to expire, and so on. */
function listByNeed(passes) {
  const countsByGrade = {};
  return passes
    .filter(({ status }) => status === 'active')
    .sort((first, second) => compareTimes(first.expiresAt, second.expiresAt))
    .map((pass) => {
      countsByGrade[pass.grade] = (countsByGrade[pass.grade] ?? 0) + 1;
      return { pass, rank: countsByGrade[pass.grade] };
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ pass }) => pass);
}

/** True for an active pass whose token is missing, old, or good for no offline litres. */
export function needsNewToken({ status, offlineCapLitres, offlineValidUntil }, now) {
  const isFresh = Date.parse(offlineValidUntil) - now > MIN_TOKEN_LIFETIME_MS;
  return status === 'active' && !(isFresh && Number(offlineCapLitres) > 0);
}

async function renewTokens(passes, changes, baseQuery) {
  const now = Date.parse(changes.cursor);
  // Without a device key, or in debt, the server would only issue the same again.
  const canRenew = changes.results.some(
    (pass) => pass.status === 'active' && !needsNewToken(pass, now),
  );
  const ids = listByNeed(passes)
    .slice(0, RENEWED_PASS_COUNT)
    .filter((pass) => canRenew && needsNewToken(pass, now))
    .map(({ id }) => id);
  if (ids.length === 0) {
    return passes;
  }
  const { data } = await baseQuery({ url: '/passes', params: { ids: ids.join(',') } });
  // After a failure, the next refresh tries again.
  return applyPassChanges(passes, { changedPasses: data?.results });
}

/**
 * The `queryFn` result for the list. It downloads only what changed since the cached list, unless
 * the server says that there are too many changes.
 * @param {() => PassList | undefined} getCachedList
 */
export async function fetchPassList(getCachedList, baseQuery) {
  const params = { cursor: getCachedList()?.cursor ?? undefined };
  const { data: changes, error } = await baseQuery({ url: '/passes/changes', params });
  if (error) {
    return { error };
  }
  const { cursor, isComplete, isNewWallet, results: changedPasses, removedIds } = changes;
  const cachedPasses = getCachedList()?.passes;
  if (!isComplete || !cachedPasses) {
    const status = CURRENT_STATUSES.join(',');
    const result = await fetchAllPages(baseQuery, { url: '/passes', params: { status } });
    return result.error ? result : { data: { passes: result.data, cursor, isNewWallet } };
  }
  const passes = applyPassChanges(cachedPasses, { changedPasses, removedIds });
  return { data: { passes: await renewTokens(passes, changes, baseQuery), cursor, isNewWallet } };
}

/** What the phone stores of `list`: every pass, and the tokens that are needed first. */
export function toStoredPassList({ passes, cursor, isNewWallet }) {
  const passesWithToken = new Set(listByNeed(passes).slice(0, STORED_TOKEN_COUNT));
  return {
    passes: passes.map((pass) => (passesWithToken.has(pass) ? pass : { ...pass, ...NO_TOKEN })),
    cursor,
    isNewWallet,
  };
}

/** Converts a stored list of version 1: an array, whose static short codes the server refuses. */
export function migratePassList(record) {
  const passes = record.value.map((pass) => ({ ...pass, shortCode: null }));
  return { ...record, value: { passes, cursor: null } };
}
