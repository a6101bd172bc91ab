import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 10_000;

/** Returns the current time in milliseconds, so that a control follows its deadline. */
export default function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
