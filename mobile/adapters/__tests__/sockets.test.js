import sockets from '../sockets';

function openSocket() {
  const webSocket = { send: jest.fn(), close: jest.fn() };
  globalThis.WebSocket = jest.fn(() => webSocket);
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  return { webSocket, handlers, socket: sockets.open('wss://api.test/events', handlers) };
}

test('the handlers receive the text and the close code', () => {
  const { webSocket, handlers } = openSocket();
  webSocket.onmessage({ data: 'text' });
  webSocket.onclose({ code: 4401 });
  expect(handlers.onMessage).toHaveBeenCalledWith('text');
  expect(handlers.onClose).toHaveBeenCalledWith(4401);
});

test('a socket that the app closed reports no close event', () => {
  const { webSocket, handlers, socket } = openSocket();
  webSocket.close.mockImplementation(() => webSocket.onclose?.({ code: 1000 }));
  socket.close();
  expect(webSocket.close).toHaveBeenCalled();
  expect(handlers.onClose).not.toHaveBeenCalled();
});
