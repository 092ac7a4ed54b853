export function createFakeScreenCapture() {
  const keys = new Set();
  return {
    getIsPrevented: () => keys.size > 0,
    prevent: async (key) => void keys.add(key),
    allow: async (key) => void keys.delete(key),
  };
}
