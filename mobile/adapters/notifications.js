import * as Notifications from 'expo-notifications';

import i18n from '../src/i18n';

const CHANNEL_ID = 'default';

// Without a handler, a notification is not shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let lastOperation = Promise.resolve();

/** Runs operations one at a time, so that an older schedule cannot overwrite a newer one. */
function enqueueOperation(operation) {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

/** Resolves to whether notifications are permitted. Only Android has channels. */
async function prepareChannel() {
  if (!(await Notifications.getPermissionsAsync()).granted) return false;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return true;
}

function buildContent({ title, body, screen, screenParams, notificationId }) {
  return { title, body, sound: true, data: { screen, screenParams, notificationId } };
}

async function replaceGroup(group, reminders) {
  const prefix = `${group}:`;
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(prefix)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  if (!(await prepareChannel())) return;
  for (const reminder of reminders) {
    const date = new Date(reminder.date);
    if (date <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: prefix + reminder.id,
      content: buildContent(reminder),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export default {
  /**
   * Shows `{ notificationId, title, body, screen, screenParams }` now.
   * Resolves to false when notifications are not permitted.
   */
  async display(message) {
    if (!(await prepareChannel())) return false;
    await Notifications.scheduleNotificationAsync({
      identifier: message.notificationId,
      content: buildContent(message),
      trigger: { channelId: CHANNEL_ID },
    });
    return true;
  },

  /**
   * Replaces the reminders of `group` with `[{ id, date, title, body, screen, screenParams }]`,
   * which fire even with the app closed. A reminder whose date has passed is skipped.
   */
  replaceScheduled: (group, reminders) => enqueueOperation(() => replaceGroup(group, reminders)),

  /** Removes every shown and scheduled notification. */
  clearAll: () =>
    enqueueOperation(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  /**
   * Calls listener({ screen, screenParams, notificationId }) for each tap, including the one that
   * launched the app. Returns the unsubscribe function.
   */
  onTap(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
