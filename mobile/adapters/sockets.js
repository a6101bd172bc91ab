export default {
  /** Opens a WebSocket for text frames. No handler runs after the returned `close` is called. */
  open(url, { onOpen, onMessage, onClose }) {
    const socket = new WebSocket(url);
    socket.onopen = () => onOpen();
    socket.onmessage = (event) => onMessage(event.data);
    // An error is always followed by a close event.
    socket.onclose = (event) => onClose(event.code);
    return {
      send: (text) => socket.send(text),
      close() {
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      },
    };
  },
};
