export function createFakeScreenCapture() {
  const keys = new Set();
  let isHiddenInAppSwitcher = false;
  return {
    getIsHiddenInAppSwitcher: () => isHiddenInAppSwitcher,
    async setIsHiddenInAppSwitcher(isHidden) {
      isHiddenInAppSwitcher = isHidden;
    },
    getIsPrevented: () => keys.size > 0,
    prevent: async (key) => void keys.add(key),
    allow: async (key) => void keys.delete(key),
  };
}
