import { useEffect, useState } from 'react';

const SLOW_AFTER_MS = 5000;

/** Returns true once the calling component has been mounted for SLOW_AFTER_MS. */
export default function useIsSlow() {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow;
}
