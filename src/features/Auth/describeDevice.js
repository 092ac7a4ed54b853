const INSTALLATION_KEY = 'installationId';

/**
 * Returns the `{deviceName, installationId}` of every sign-in request. By the id, the server
 * replaces this phone's earlier session and answers a repeated request.
 */
export async function describeDevice({ secureStore, system }) {
  let installationId = await secureStore.getItem(INSTALLATION_KEY).catch(() => null);
  if (!installationId) {
    installationId = system.createUuid();
    await secureStore.setItem(INSTALLATION_KEY, installationId);
  }
  return { deviceName: system.getDeviceName(), installationId };
}
