const BANNER_DURATION_MS = 4000;
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;
const BANNER_STYLE = `position: fixed; top: 8px; left: 72px; right: 72px; padding: 10px 14px;
  border-radius: 16px; background: #f2f2f2; color: #111; font: 13px/17px system-ui;
  box-shadow: 0 6px 24px #0005; cursor: pointer; white-space: pre-line`;

const tapListeners = new Set();
const timersByGroup = new Map();
let banner = null;

/** Imitates the system's banner. Its text is in a closed shadow root, outside the app's content. */
function showBanner({ title, body, screen, screenParams, notificationId }) {
  const element = document.createElement('div');
  element.dataset.testid = 'system-notification';
  element.style.cssText = BANNER_STYLE;
  const heading = document.createElement('strong');
  heading.textContent = title;
  element.attachShadow({ mode: 'closed' }).append(heading, `\n${body}`);
  element.onclick = () => {
    element.remove();
    tapListeners.forEach((listener) => listener({ screen, screenParams, notificationId }));
  };
  banner?.remove();
  banner = document.body.appendChild(element);
  setTimeout(() => element.remove(), BANNER_DURATION_MS);
}

/** A reminder fires only while the page stays open. */
export default {
  async display(message) {
    showBanner(message);
    return true;
  },

  async replaceScheduled(group, reminders) {
    timersByGroup.get(group)?.forEach((timer) => clearTimeout(timer));
    const timers = reminders
      .map((reminder) => ({ reminder, delayMs: new Date(reminder.date) - Date.now() }))
      .filter(({ delayMs }) => delayMs > 0 && delayMs <= MAX_TIMER_DELAY_MS)
      .map(({ reminder, delayMs }) => setTimeout(() => showBanner(reminder), delayMs));
    timersByGroup.set(group, timers);
  },

  async clearAll() {
    [...timersByGroup.values()].flat().forEach((timer) => clearTimeout(timer));
    banner?.remove();
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
