/** Override `isConnected` to start offline, and call setConnected inside act() to change it. */
export default function createNetwork() {
  const listeners = new Set();
  return {
    isConnected: true,
    subscribe(listener) {
      listeners.add(listener);
      listener(this.isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected) {
      this.isConnected = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}
