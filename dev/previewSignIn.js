import { createFakeSocialSignIn } from './device/socialSignIn';

async function readCredential(request) {
  try {
    return (await request).toJSON();
  } catch (error) {
    if (error.name === 'NotAllowedError') return null;
    throw error;
  }
}

/** The passkeys adapter over the browser's WebAuthn. */
export function createBrowserPasskeys() {
  return {
    isSupported: async () => window.isSecureContext,
    createCredential(options) {
      const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
      return readCredential(navigator.credentials.create({ publicKey }));
    },
    getCredential(options) {
      const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
      return readCredential(navigator.credentials.get({ publicKey }));
    },
  };
}

/** Gets signed tokens from the local identity provider, so the server verifies them for real. */
export function createLocalSocialSignIn(apiUrl) {
  return createFakeSocialSignIn(async (query) => {
    const response = await fetch(
      `${apiUrl}/dev/identity-credentials?${new URLSearchParams(query)}`,
    );
    return response.json();
  });
}
