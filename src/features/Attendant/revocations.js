// A revocation index maps `<passId>:<codeVersion>` to the time of its latest revocation.
import { TOKEN_LIFETIME_MS } from './tokenFormat';

/** 1.7 MB as JSON. Android's AsyncStorage cannot read an entry above 2 MB. */
export const MAX_REVOCATION_COUNT = 30_000;

const buildKey = ({ passId, codeVersion }) => `${passId}:${codeVersion}`;

/** A reversal reopens a pass under the same code version, so a later token is valid again. */
export function isRevoked(index, claims) {
  const revokedAt = index[buildKey(claims)];
  return revokedAt !== undefined && claims.issuedAt <= revokedAt;
}

/** Adds the API's `revocations` and drops expired entries. Returns `index` itself if it has them all. */
export function addRevocations(index, revocations, serverTime) {
  const newEntries = revocations
    .map((revocation) => [buildKey(revocation), Date.parse(revocation.revokedAt)])
    .filter(([key, revokedAt]) => revokedAt > (index[key] ?? 0));
  if (newEntries.length === 0) {
    return index;
  }
  const entries = [...Object.entries(index), ...newEntries]
    .filter(([, revokedAt]) => serverTime - revokedAt <= TOKEN_LIFETIME_MS)
    .sort(([, firstTime], [, secondTime]) => firstTime - secondTime);
  return Object.fromEntries(entries.slice(-MAX_REVOCATION_COUNT));
}
