import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import ApiError from '../../api/ApiError';
import { scanIdentityCode } from '../../api/scans';
import useAdapters from '../../hooks/useAdapters';
import { translateError } from '../../i18n/translateError';
import { hasIdentityCodeFormat } from '../../utils/identityCode';

async function verifyCode(text) {
  if (hasIdentityCodeFormat(text)) return scanIdentityCode(text);
  throw new ApiError({ code: 'qr_unrelated', message: 'text is not an identity code.' });
}

/**
 * Turns camera frames into at most one request per code, and calls onResult(scan) once.
 * A refused code is ignored until another code appears or `reset` is called.
 */
export default function useCodeScan(onResult) {
  const { haptics } = useAdapters();
  const [state, setState] = useState({ isVerifying: false, error: null });
  // Refs, because several frames arrive before the next render.
  const isLocked = useRef(false);
  const lastText = useRef(null);

  async function handleScan(text) {
    if (isLocked.current || text === lastText.current) return;
    isLocked.current = true;
    lastText.current = text;
    setState({ isVerifying: true, error: null });
    try {
      const scan = await verifyCode(text);
      haptics.playSuccess();
      onResult(scan);
    } catch (error) {
      haptics.playError();
      AccessibilityInfo.announceForAccessibility(translateError(error));
      setState({ isVerifying: false, error });
      isLocked.current = false;
    }
  }

  function reset() {
    isLocked.current = false;
    lastText.current = null;
    setState({ isVerifying: false, error: null });
  }

  return { ...state, handleScan, reset };
}
