/** The adapter methods that can send the app to the background while the user is still at work. */
const SYSTEM_UI_METHODS = {
  biometrics: ['authenticate'],
  browser: ['openPage'],
  camera: ['requestPermission'],
  contacts: ['requestPermission', 'pickContact'],
  location: ['requestPermission'],
  passkeys: ['createCredential', 'getCredential'],
  sharing: ['shareText', 'sharePdf', 'shareTextFile'],
  socialSignIn: ['getCredential'],
  system: ['openSettings', 'openUrl'],
};

// Opening a URL, or Android's share sheet, resolves before the app goes to the background.
const BACKGROUND_DELAY_MS = 3000;

/** Returns `device` with `systemUi.isOpen()`: true while one of the methods above shows its UI. */
export function trackSystemUi(device) {
  let pendingCount = 0;
  let lastCallTime = -Infinity;

  async function trackCall(callMethod) {
    pendingCount += 1;
    lastCallTime = Date.now();
    try {
      return await callMethod();
    } finally {
      pendingCount -= 1;
    }
  }

  function trackAdapter(adapter, methodNames) {
    const trackedAdapter = Object.create(adapter);
    for (const name of methodNames) {
      trackedAdapter[name] = (...args) => trackCall(() => adapter[name](...args));
    }
    return trackedAdapter;
  }

  const trackedAdapters = Object.entries(SYSTEM_UI_METHODS).map(([name, methodNames]) => [
    name,
    trackAdapter(device[name], methodNames),
  ]);
  const isOpen = () => pendingCount > 0 || Date.now() - lastCallTime < BACKGROUND_DELAY_MS;
  return { ...device, ...Object.fromEntries(trackedAdapters), systemUi: { isOpen } };
}
