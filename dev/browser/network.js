export default {
  /** Ignores navigator.onLine, which is false on a computer that has only a loopback interface. */
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(true);
    return () => controller.abort();
  },
};
