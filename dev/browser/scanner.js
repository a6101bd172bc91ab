import { useEffect } from 'react';

/** The preview has no camera. While the scanner is open, `scanCode(text)` acts as one frame. */
function QrCamera({ onScan }) {
  useEffect(() => {
    globalThis.scanCode = onScan;
    return () => {
      delete globalThis.scanCode;
    };
  }, [onScan]);
  return null;
}

export default { QrCamera };
