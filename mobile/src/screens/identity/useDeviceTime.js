import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 1000;

/** Returns Date.now(), updated each second and on return from the background, where timers stop. */
export default function useDeviceTime() {
  const [timeMs, setTimeMs] = useState(() => Date.now());

  useEffect(() => {
    const updateTime = () => setTimeMs(Date.now());
    const timer = setInterval(updateTime, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return timeMs;
}
