import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import usePagedQuery from './usePagedQuery';

const BILLING_KEY = ['billing'];
const SUBSCRIPTION_KEY = [...BILLING_KEY, 'subscription'];

export function refreshBilling(queryClient) {
  return queryClient.invalidateQueries({ queryKey: BILLING_KEY });
}

/** Resolves to a {@link import('./schema').SubscriptionPublic}. */
export function fetchSubscription() {
  return sendRequest('GET /billing/subscription');
}

export function useSubscription() {
  return useQuery({ queryKey: SUBSCRIPTION_KEY, queryFn: fetchSubscription });
}

/** `data` is a {@link import('./schema').SubscriptionPlan}. */
export function useSubscriptionPlan() {
  return useQuery({
    queryKey: [...BILLING_KEY, 'plan'],
    queryFn: () => sendRequest('GET /billing/plan'),
  });
}

/** `data` is what `billing.getPlan` resolves to. */
export function useStorePlan(billing, productId) {
  return useQuery({
    queryKey: [...BILLING_KEY, 'storePlan', productId],
    queryFn: () => billing.getPlan({ productId }),
    meta: { isPersisted: false },
  });
}

export function useVerifyReceipt() {
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {import('./schema').ReceiptRequest} body */
    mutationFn: (body) => sendRequest('POST /billing/verify', { body }),
    onSuccess(subscription) {
      queryClient.setQueryData(SUBSCRIPTION_KEY, subscription);
      // Responses of other features depend on the subscription, such as a partner's benefit.
      queryClient.invalidateQueries();
    },
  });
}

/** `data` is an array of {@link import('./schema').UsedBenefit}. */
export function useUsedBenefits() {
  return usePagedQuery({ queryKey: [...BILLING_KEY, 'benefits'], route: 'GET /billing/benefits' });
}

/** `data` is a {@link import('./schema').UsedBenefitTotals}. */
export function useUsedBenefitTotals() {
  return useQuery({
    queryKey: [...BILLING_KEY, 'benefitTotals'],
    queryFn: () => sendRequest('GET /billing/benefits/totals'),
  });
}
