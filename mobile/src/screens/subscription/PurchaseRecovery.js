import { useEffect } from 'react';

import { useSubscription, useSubscriptionPlan, useVerifyReceipt } from '../../api/subscription';
import useAdapters from '../../hooks/useAdapters';
import { useSession } from '../../stores/session';

/**
 * Sends the store's current receipt when the server knows of no active subscription: the app may
 * have closed before verification, or a pending payment may have been approved since.
 */
export default function PurchaseRecovery() {
  const { billing } = useAdapters();
  const accountId = useSession((session) => session.userId);
  const productId = useSubscriptionPlan().data?.productId;
  const status = useSubscription().data?.subscriptionStatus;
  const { mutate: verifyReceipt } = useVerifyReceipt();
  const isInactive = Boolean(status) && status !== 'active';

  useEffect(() => {
    if (!productId || !isInactive) return;
    billing
      .restore({ productId, accountId })
      .then((proof) => proof && verifyReceipt(proof))
      // The rider did not ask for this attempt. Restore repeats it and shows the error.
      .catch(() => {});
  }, [accountId, billing, isInactive, productId, verifyReceipt]);

  return null;
}
