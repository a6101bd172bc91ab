import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchSubscription, useVerifyReceipt } from '../../api/subscription';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { showToast } from '../../stores/overlays';
import { useSession } from '../../stores/session';

// The rejections of the Billing adapter that have a text of their own.
const STORE_ERROR_CODES = ['purchase_pending'];

async function callStore(operation) {
  try {
    return await operation();
  } catch (cause) {
    const code = STORE_ERROR_CODES.includes(cause.code) ? cause.code : 'store_unavailable';
    throw Object.assign(new Error(`The Billing adapter failed: ${cause.message}`), { code });
  }
}

/**
 * Returns the useAction results `purchase`, `restore` and `manage`. `isUnverified` is true after a
 * payment that the server has not confirmed; `purchase` then resends that receipt.
 */
export default function useBillingActions(productId) {
  const { t } = useTranslation();
  const { billing, haptics } = useAdapters();
  const accountId = useSession((session) => session.userId);
  const verifyReceipt = useVerifyReceipt();
  const [unverifiedProof, setUnverifiedProof] = useState(null);
  const product = { productId, accountId };

  async function activate(proof) {
    const { subscriptionStatus } = await verifyReceipt.mutateAsync(proof);
    setUnverifiedProof(null);
    if (subscriptionStatus === 'active') {
      haptics.playSuccess();
      showToast(t('subscription.activated'));
    } else {
      showToast(t('subscription.nothingToRestore'), 'warning');
    }
  }

  async function buyPlan() {
    // Fails before the store charges when the server is unreachable.
    await fetchSubscription();
    return callStore(() => billing.purchase(product));
  }

  const purchase = useAction(async () => {
    const proof = unverifiedProof ?? (await buyPlan());
    if (!proof) return;
    try {
      await activate(proof);
    } catch (error) {
      setUnverifiedProof(error.isTransient ? proof : null);
      throw error;
    }
  });

  const restore = useAction(async () => {
    const proof = await callStore(() => billing.restore(product));
    if (proof) await activate(proof);
    else showToast(t('subscription.nothingToRestore'), 'warning');
  });

  const manage = useAction(async () => {
    await callStore(() => billing.manage(product));
    const proof = await callStore(() => billing.restore(product));
    if (proof) await verifyReceipt.mutateAsync(proof);
  });

  return { purchase, restore, manage, isUnverified: Boolean(unverifiedProof) };
}
