function createFakeSocket(url, subprotocols) {
  const socket = {
    url,
    subprotocols,
    isClosed: false,
    accept: () => socket.onopen?.(),
    receive: (event) => socket.onmessage?.({ data: JSON.stringify(event) }),
    close(code = 1000) {
      socket.isClosed = true;
      socket.onclose?.({ code });
    },
  };
  return socket;
}

/** Records each socket, oldest first. A test plays the server with `accept`, `receive` and `close`. */
export function createFakeWebSocket() {
  const sockets = [];
  return {
    sockets,
    create(url, subprotocols) {
      sockets.push(createFakeSocket(url, subprotocols));
      return sockets.at(-1);
    },
  };
}
