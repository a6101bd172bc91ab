import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import { PASSPORT_KEY, refreshPassport } from './passport';
import usePagedQuery from './usePagedQuery';

const buildRedemptionKey = (redemptionId) => [...PASSPORT_KEY, 'redemption', redemptionId];
const REDEMPTIONS_KEY = [...PASSPORT_KEY, 'redemptions'];

/** `data` is an array of {@link import('./schema').RewardPublic}. */
export function useRewards() {
  return usePagedQuery({ queryKey: [...PASSPORT_KEY, 'rewards'], route: 'GET /rewards' });
}

/** `data` is an array of {@link import('./schema').RedemptionPublic}. */
export function useRedemptions() {
  return usePagedQuery({ queryKey: REDEMPTIONS_KEY, route: 'GET /redemptions' });
}

/** Starts from the copy in the loaded list, so the code opens offline. */
export function useRedemption(redemptionId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildRedemptionKey(redemptionId),
    queryFn: () => sendRequest('GET /redemptions/{redemptionId}', { path: { redemptionId } }),
    initialData: () =>
      queryClient
        .getQueryData(REDEMPTIONS_KEY)
        ?.pages.flatMap((page) => page.items)
        .find((redemption) => redemption.id === redemptionId),
    initialDataUpdatedAt: 0,
  });
}

export function useRedeemReward() {
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {import('./schema').RedemptionCreate} body */
    mutationFn: (body) => sendRequest('POST /redemptions', { body }),
    onSuccess: (redemption) =>
      queryClient.setQueryData(buildRedemptionKey(redemption.id), redemption),
    // A refusal means that the displayed balance, cost or stock is stale.
    onSettled() {
      refreshPassport(queryClient);
    },
  });
}

/** Resolves to a {@link import('./schema').RewardCodePublic}. A lookup is never cached. */
export function inspectRewardCode(code) {
  return sendRequest('GET /reward-codes/{code}', { path: { code } });
}

export function markRewardCodeUsed(code) {
  return sendRequest('POST /reward-codes/{code}/use', { path: { code } });
}

/** `data` is an array of {@link import('./schema').RewardPublic}. */
export function useManagedRewards(isRetired) {
  return usePagedQuery({
    queryKey: [...PASSPORT_KEY, 'managedRewards', { isRetired }],
    route: 'GET /operator/rewards',
    query: { isRetired },
  });
}

/** Creates a reward, or updates the one with `rewardId`. */
export function useSaveReward(rewardId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      rewardId
        ? sendRequest('PATCH /operator/rewards/{rewardId}', { path: { rewardId }, body })
        : sendRequest('POST /operator/rewards', { body }),
    onSuccess() {
      refreshPassport(queryClient);
    },
  });
}

/** `data` is an array of {@link import('./schema').RewardPartner}. */
export function useRewardPartners(searchText) {
  return useQuery({
    queryKey: ['rewardPartners', searchText],
    queryFn: () => sendRequest('GET /operator/reward-partners', { query: { q: searchText } }),
    select: (page) => page.items,
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}
