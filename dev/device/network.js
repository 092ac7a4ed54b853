export function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    getIsConnected: async () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
