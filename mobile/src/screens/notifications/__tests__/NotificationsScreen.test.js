import { screen } from '@testing-library/react-native';

import { buildPage, failToConnect } from '../../../../test/mockApi';
import { buildNotification } from '../../../../test/notificationFixtures';
import renderScreen, { tap } from '../../../../test/renderScreen';
import formatAge from '../formatAge';
import NotificationBell from '../NotificationBell';
import NotificationsScreen from '../NotificationsScreen';

const READ_ROUTE = 'POST /notifications/{notificationId}/read';

function renderInbox(items) {
  const api = {
    'GET /notifications': buildPage(items),
    'GET /notifications/unread-count': { count: items.filter((item) => !item.isRead).length },
    'POST /notifications/read': null,
    [READ_ROUTE]: null,
  };
  return renderScreen(NotificationsScreen, { api });
}

test('an empty inbox says what will appear', async () => {
  await renderInbox([]);
  expect(await screen.findByText('Nothing new here')).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  await renderScreen(NotificationsScreen, { api: { 'GET /notifications': failToConnect } });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a tap opens the screen of the notification', async () => {
  const { destinations } = await renderInbox([buildNotification()]);
  await tap(/Ponto Morto/);
  expect(destinations).toEqual([{ name: 'BookingDetail', params: { bookingId: 'booking-1' } }]);
});

test('a tap marks the notification as read', async () => {
  const { api } = await renderInbox([buildNotification()]);
  await tap(/Unread$/);
  expect(api.listRequests(READ_ROUTE)).toMatchObject([
    { url: '/notifications/notification-1/read' },
  ]);
});

test('marking all as read names the newest notification shown', async () => {
  const { api } = await renderInbox([buildNotification({ id: 'newest' }), buildNotification()]);
  await tap('Mark all as read');
  expect(api.listBodies('POST /notifications/read')).toEqual([{ throughId: 'newest' }]);
});

test('a kind that this build does not know gets a generic text', async () => {
  await renderInbox([buildNotification({ kind: 'future_kind' })]);
  expect(await screen.findByText('News from Guidão')).toBeOnTheScreen();
});

test('the bell announces the unread count and opens the inbox', async () => {
  const api = { 'GET /notifications/unread-count': { count: 3 } };
  const { destinations } = await renderScreen(NotificationBell, { api });
  await tap('Notifications, 3 unread');
  expect(destinations).toEqual([{ name: 'Notifications' }]);
});

test.each([
  ['2026-06-15T11:59:30', 'just now'],
  ['2026-06-15T11:01:00', '59 min ago'],
  ['2026-06-15T09:00:00', '3 h ago'],
  ['2026-06-14T23:00:00', 'yesterday'],
  ['2026-06-09T12:00:00', '6 days ago'],
  ['2026-06-08T12:00:00', '08/06/2026'],
])('the age of %s at noon on 15 June is "%s"', async (localTime, expectedAge) => {
  await renderInbox([]);
  expect(formatAge(localTime, new Date('2026-06-15T12:00:00'))).toBe(expectedAge);
});
