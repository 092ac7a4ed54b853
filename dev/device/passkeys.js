/** Every prompt resolves to `credential`; null is a cancellation. The preview uses WebAuthn. */
export function createFakePasskeys() {
  const passkeys = {
    credential: { id: 'fake-credential' },
    isSupported: async () => true,
    createCredential: async () => passkeys.credential,
    getCredential: async () => passkeys.credential,
  };
  return passkeys;
}
