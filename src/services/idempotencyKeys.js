import { hex } from '@scure/base';
import nacl from 'tweetnacl';

import { createVersionedStorage } from '../utils/versionedStorage';

// After this time an identical request is a new operation, not a retry.
const KEY_LIFETIME_MS = 60 * 60 * 1000;

const storage = createVersionedStorage('idempotencyKeys', 1);

// A stored key outlasts the session, so its request's phone numbers must not be stored with it.
const hashText = (text) => hex.encode(nacl.hash(Uint8Array.from(new TextEncoder().encode(text))));

/** Holds the Idempotency-Key of each request that has no definite result yet. */
export async function loadIdempotencyKeys(createUuid) {
  const entries = new Map(await storage.load().catch(() => undefined));

  // With full storage, the keys still protect every retry until the app stops.
  function saveEntries() {
    const isStored = ([, entry]) => entry.isPersistent && entry.expiresAt > Date.now();
    return storage.save([...entries].filter(isStored)).catch(() => null);
  }

  return {
    /** Resolves to `{key, releaseKey}`. With `isPersistent`, the key survives a restart. */
    async acquireKey(fingerprint, isPersistent) {
      const id = isPersistent ? hashText(fingerprint) : fingerprint;
      const entry = entries.get(id);
      const key = entry?.expiresAt > Date.now() ? entry.key : createUuid();
      const saveChange = () => isPersistent && saveEntries();

      function releaseKey() {
        entries.delete(id);
        return saveChange();
      }

      entries.set(id, { key, isPersistent, expiresAt: Date.now() + KEY_LIFETIME_MS });
      await saveChange();
      return { key, releaseKey };
    },
  };
}
