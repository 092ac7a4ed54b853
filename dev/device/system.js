export function createFakeSystem() {
  const system = {
    openedUrls: [],
    settingsOpenCount: 0,
    async openSettings() {
      system.settingsOpenCount += 1;
    },
    async openUrl(url) {
      system.openedUrls.push(url);
    },
    getDeviceName: () => 'Pixel 8',
    createUuid: () => crypto.randomUUID(),
    createRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  };
  return system;
}
