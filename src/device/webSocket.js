export const webSocket = {
  /** @returns {WebSocket} */
  create: (url, subprotocols) => new WebSocket(url, subprotocols),
};
