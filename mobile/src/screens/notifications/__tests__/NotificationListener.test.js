import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';

import { buildQrSeed } from '../../../../test/identityFixtures';
import { buildNotification } from '../../../../test/notificationFixtures';
import { advanceTime, renderApp } from '../../../../test/renderScreen';
import setAppState from '../../../../test/setAppState';
import navigationRef from '../../../navigation/navigationRef';
import { endSession } from '../../../stores/session';
import NotificationBell from '../NotificationBell';
import NotificationListener from '../NotificationListener';

const Stack = createNativeStackNavigator();

const TARGET = { screen: 'BookingDetail', screenParams: { bookingId: 'booking-1' } };
const MESSAGE = { notificationId: 'notification-1', title: 'Confirmed', body: 'Oil', ...TARGET };
const EXPECTED_ROUTE = { name: 'BookingDetail', params: { bookingId: 'booking-1' } };
const COUNT_ROUTE = 'GET /notifications/unread-count';
const READ_ROUTE = 'POST /notifications/{notificationId}/read';

async function renderListener(adapters) {
  const children = (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={NotificationBell} />
        <Stack.Screen name="BookingDetail">{() => null}</Stack.Screen>
      </Stack.Navigator>
      <NotificationListener />
    </NavigationContainer>
  );
  const api = {
    [COUNT_ROUTE]: { count: 0 },
    [READ_ROUTE]: null,
    'POST /me/qr-seed': buildQrSeed(),
  };
  const result = await renderApp({ api, adapters, children });
  await advanceTime(100);
  return result;
}

async function runAndSettle(action) {
  await act(async () => action());
  await advanceTime(100);
}

test('the socket URL holds no token', async () => {
  const { adapters } = await renderListener();
  expect(adapters.sockets.opened.map(({ url }) => url)).toEqual(['wss://api.test/events']);
});

test('a return to the foreground replaces the socket', async () => {
  const { sockets } = (await renderListener()).adapters;
  await setAppState('active');
  expect(sockets.opened.map((socket) => socket.close.mock.calls.length)).toEqual([1, 0]);
});

test.each([
  ['connected', {}],
  ['notification.created', buildNotification()],
])('the %s event refreshes the unread count', async (name, payload) => {
  const { api, adapters } = await renderListener();
  api.handlers[COUNT_ROUTE] = { count: 2 };
  await runAndSettle(() => adapters.sockets.opened[0].emit(name, payload));
  expect(screen.getByRole('button', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
});

test('a push is displayed by the system', async () => {
  const { adapters } = await renderListener();
  await runAndSettle(() => adapters.pushGateway.deliver(MESSAGE));
  expect(adapters.notifications.display).toHaveBeenCalledWith(MESSAGE);
});

test('without the permission, a push is a toast', async () => {
  const { adapters } = await renderListener({ notifications: { display: async () => false } });
  await runAndSettle(() => adapters.pushGateway.deliver(MESSAGE));
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

test('a tap opens the screen of the notification and marks it as read', async () => {
  const { api, adapters } = await renderListener();
  await runAndSettle(() => adapters.notifications.tap(MESSAGE));
  expect(navigationRef.getCurrentRoute()).toMatchObject(EXPECTED_ROUTE);
  expect(api.listRequests(READ_ROUTE)).toHaveLength(1);
});

test('the tap that launched the app opens its screen', async () => {
  function onTap(listener) {
    listener(TARGET);
    return () => {};
  }
  await renderListener({ notifications: { onTap } });
  expect(navigationRef.getCurrentRoute()).toMatchObject(EXPECTED_ROUTE);
});

test.each(['connected', 'qr_seed.rotated'])('the %s event renews the QR seed', async (name) => {
  const { api, adapters } = await renderListener();
  api.handlers['POST /me/qr-seed'] = buildQrSeed({ seed: 'seed-2' });
  await runAndSettle(() => adapters.sockets.opened[0].emit(name));
  expect(JSON.parse(await adapters.secureStore.getItem('qrSeed')).seed).toBe('seed-2');
});

test('signing out removes the socket, the notifications and the QR seed', async () => {
  const { adapters } = await renderListener();
  await runAndSettle(endSession);
  expect(adapters.sockets.opened[0].close).toHaveBeenCalled();
  expect(adapters.notifications.clearAll).toHaveBeenCalled();
  expect(await adapters.secureStore.getItem('qrSeed')).toBeNull();
});

test('closing the app keeps the scheduled reminders', async () => {
  const { adapters } = await renderListener();
  screen.unmount();
  expect(adapters.notifications.clearAll).not.toHaveBeenCalled();
});
