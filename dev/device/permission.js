const GRANTED = { status: 'granted', canAskAgain: true };

/** Starts undetermined, with a user who accepts the prompt. */
export function createFakePermission() {
  let permission = { status: 'undetermined', canAskAgain: true };
  let promptResult = GRANTED;
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission.canAskAgain) permission = promptResult;
      return permission;
    },
    /** Grants the permission, as the user does in the system settings. */
    grantPermission() {
      permission = promptResult = GRANTED;
    },
    /** Denies the permission now and at each later prompt. */
    denyPermission({ canAskAgain = false } = {}) {
      permission = promptResult = { status: 'denied', canAskAgain };
    },
    /** Makes the user accept the next prompt, and leaves the current state unchanged. */
    acceptNextPrompt() {
      promptResult = GRANTED;
    },
  };
}

/** Throws where the native module would, so that a missing permission request fails a test. */
export async function assertPermissionGranted(adapter, name) {
  const { status } = await adapter.getPermission();
  if (status !== 'granted') throw new Error(`The ${name} permission is ${status}.`);
}
