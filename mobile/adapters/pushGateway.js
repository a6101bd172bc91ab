import { translateNotification } from '../src/i18n/translateNotification';
import { subscribeToEvent } from '../src/realtime/events';
import { useSession } from '../src/stores/session';

const listeners = new Set();

function buildMessage(notification) {
  const { id, kind, screen, screenParams } = notification;
  return { notificationId: id, kind, screen, screenParams, ...translateNotification(notification) };
}

/** Push without a vendor: messages arrive on the app's WebSocket, so only while the app runs. */
export default {
  /** Starts delivery for the session that `token` names. Returns the function that stops it. */
  register: (token) =>
    subscribeToEvent('notification.created', (notification) => {
      if (notification.isMuted || useSession.getState().token !== token) return;
      const message = buildMessage(notification);
      listeners.forEach((listener) => listener(message));
    }),

  /**
   * Calls listener({ notificationId, kind, title, body, screen, screenParams }) for each message.
   * Returns the unsubscribe function.
   */
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
