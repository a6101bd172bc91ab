import * as Notifications from 'expo-notifications';

import notifications from '../notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { screen: 'BookingDetail', screenParams: { bookingId: 'booking-1' } };
const MESSAGE = { notificationId: 'notification-1', title: 'Title', body: 'Body', ...TARGET };
const scheduled = new Map();

function buildReminder(id, date = new Date('2026-06-16T12:00:00Z')) {
  return { id, date, title: 'Title', body: 'Body', ...TARGET };
}

beforeEach(() => {
  scheduled.clear();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...scheduled.values(),
  ]);
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) =>
    scheduled.delete(identifier),
  );
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduled.set(request.identifier, request),
  );
});

test('a displayed message carries its target', async () => {
  await notifications.display(MESSAGE);
  expect(scheduled.get('notification-1')).toMatchObject({
    content: { title: 'Title', body: 'Body', data: TARGET },
    trigger: { channelId: 'default' },
  });
});

test('without the permission nothing is displayed', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await notifications.display(MESSAGE)).toBe(false);
  expect(scheduled.size).toBe(0);
});

test('a reminder has a date trigger', async () => {
  const reminder = buildReminder('a');
  await notifications.replaceScheduled('bookings', [reminder]);
  expect(scheduled.get('bookings:a').trigger).toMatchObject({ type: 'date', date: reminder.date });
});

test('a reminder in the past is skipped', async () => {
  await notifications.replaceScheduled('bookings', [buildReminder('a', new Date(Date.now() - 1))]);
  expect(scheduled.size).toBe(0);
});

test('replacing a group leaves other groups', async () => {
  await notifications.replaceScheduled('bookings', [buildReminder('a')]);
  await notifications.replaceScheduled('dueDates', [buildReminder('b')]);
  await notifications.replaceScheduled('bookings', []);
  expect([...scheduled.keys()]).toEqual(['dueDates:b']);
});

test('the later of two overlapping replacements wins', async () => {
  await Promise.all([
    notifications.replaceScheduled('bookings', [buildReminder('a')]),
    notifications.replaceScheduled('bookings', [buildReminder('b')]),
  ]);
  expect([...scheduled.keys()]).toEqual(['bookings:b']);
});

test('the tap that launched the app is delivered and then cleared', () => {
  const response = { notification: { request: { content: { data: TARGET } } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();
  notifications.onTap(listener);
  expect(listener.mock.calls).toEqual([[TARGET]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
