import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import { OWN_PARTNER_KEY, PARTNERS_KEY } from './partners';
import usePagedQuery from './usePagedQuery';

const OPERATOR_KEY = ['operator'];
const buildPartnerKey = (partnerId) => [...OPERATOR_KEY, 'partner', partnerId];

/** `data` is an {@link import('./schema').OperatorSummary}. */
export function useOperatorSummary() {
  return useQuery({
    queryKey: [...OPERATOR_KEY, 'summary'],
    queryFn: () => sendRequest('GET /operator/summary'),
  });
}

/** `data` is an array of {@link import('./schema').ModeratedPartner}. */
export function useModeratedPartners(status, query) {
  return usePagedQuery({
    queryKey: [...OPERATOR_KEY, 'partners', { status, query }],
    route: 'GET /operator/partners',
    query: { status, query },
    staleTime: 0,
    meta: { isPersisted: !query },
  });
}

/** `data` is a {@link import('./schema').ModeratedPartnerDetail}. */
export function useModeratedPartner(partnerId) {
  return useQuery({
    queryKey: buildPartnerKey(partnerId),
    queryFn: () => sendRequest('GET /operator/partners/{partnerId}', { path: { partnerId } }),
    staleTime: 0,
  });
}

/** Takes a {@link import('./schema').PartnerDecision}. */
export function useDecidePartner(partnerId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      sendRequest('PUT /operator/partners/{partnerId}/status', { path: { partnerId }, body }),
    onSuccess: (partner) => queryClient.setQueryData(buildPartnerKey(partnerId), partner),
    // After a conflict too: another operator has changed the status.
    onSettled() {
      for (const queryKey of [OPERATOR_KEY, PARTNERS_KEY, OWN_PARTNER_KEY]) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
