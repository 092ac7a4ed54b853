const SUBPROTOCOL = 'zadza.events';

/** Opens the server's event socket. Returns a function that closes it with no further callback. */
export function openEventSocket({ webSocket, apiUrl, token, onOpen, onEvent, onClose }) {
  // The token is a subprotocol because proxies log URLs.
  const socket = webSocket.create(`${apiUrl.replace(/^http/, 'ws')}/events`, [SUBPROTOCOL, token]);
  socket.onopen = () => onOpen();
  socket.onmessage = ({ data }) => onEvent(JSON.parse(data));
  socket.onclose = ({ code }) => onClose(code);

  return function closeSocket() {
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  };
}
