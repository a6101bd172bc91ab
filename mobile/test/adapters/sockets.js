/** `opened` lists every socket. A test plays the server through accept, emit and drop. */
export default function createSockets() {
  const opened = [];
  return {
    opened,
    open(url, { onOpen, onMessage, onClose }) {
      const emit = (name, payload = {}) => onMessage(JSON.stringify({ name, payload }));
      const socket = {
        url,
        send: jest.fn(),
        close: jest.fn(),
        emit,
        accept() {
          onOpen();
          emit('connected');
        },
        drop: (closeCode = 1006) => onClose(closeCode),
      };
      opened.push(socket);
      return socket;
    },
  };
}
