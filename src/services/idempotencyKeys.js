// After this time an identical request is a new operation, not a retry.
const KEY_LIFETIME_MS = 60 * 60 * 1000;

/** Holds the Idempotency-Key of each request that has no definite result yet, by request fingerprint. */
export function createIdempotencyKeys(createUuid) {
  const entries = new Map();

  return {
    acquireKey(fingerprint) {
      const entry = entries.get(fingerprint);
      const key = entry?.expiresAt > Date.now() ? entry.key : createUuid();
      entries.set(fingerprint, { key, expiresAt: Date.now() + KEY_LIFETIME_MS });
      return key;
    },
    releaseKey(fingerprint) {
      entries.delete(fingerprint);
    },
  };
}
