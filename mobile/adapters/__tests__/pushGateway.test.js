import { emitEvent } from '../../src/realtime/events';
import { startSession } from '../../src/stores/session';
import { buildNotification } from '../../test/notificationFixtures';
import pushGateway from '../pushGateway';

const listener = jest.fn();
let unregister;

pushGateway.onMessage(listener);

beforeEach(() => {
  listener.mockClear();
  startSession({ token: 'token-1', user: { id: 'user-1' } });
  unregister = pushGateway.register('token-1');
});

afterEach(() => unregister());

test('a notification on the socket becomes a translated message', () => {
  emitEvent('notification.created', buildNotification());
  expect(listener).toHaveBeenCalledWith(
    expect.objectContaining({
      notificationId: 'notification-1',
      body: expect.stringContaining('Ponto Morto'),
      screen: 'BookingDetail',
    }),
  );
});

test("a notification that the user's preferences mute is not delivered", () => {
  emitEvent('notification.created', buildNotification({ isMuted: true }));
  expect(listener).not.toHaveBeenCalled();
});

test('the registration of an earlier session delivers nothing', () => {
  startSession({ token: 'token-2', user: { id: 'user-2' } });
  emitEvent('notification.created', buildNotification());
  expect(listener).not.toHaveBeenCalled();
});
