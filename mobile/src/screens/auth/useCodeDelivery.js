import { useState } from 'react';

/**
 * Tracks the code that `sendCode(recipient)` delivers. `recipient` is null before the first send
 * and after `clearRecipient`. `resendAt` is when the server accepts another send, in epoch ms.
 */
export default function useCodeDelivery(sendCode) {
  const [recipient, setRecipient] = useState(null);
  const [lastSend, setLastSend] = useState({ recipient: null, resendAt: 0 });

  async function sendTo(nextRecipient) {
    // After a step back, the code that is already on its way still serves.
    const hasRecentCode = nextRecipient === lastSend.recipient && Date.now() < lastSend.resendAt;
    if (!hasRecentCode) {
      const { resendAfterSeconds } = await sendCode(nextRecipient);
      setLastSend({ recipient: nextRecipient, resendAt: Date.now() + resendAfterSeconds * 1000 });
    }
    setRecipient(nextRecipient);
  }

  return {
    recipient,
    resendAt: lastSend.resendAt,
    sendTo,
    clearRecipient: () => setRecipient(null),
  };
}
