import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import usePagedQuery from './usePagedQuery';
import i18n from '../i18n';

export const PASSPORT_KEY = ['passport'];
const SUMMARY_KEY = [...PASSPORT_KEY, 'summary'];

/** Formats 3 as "Nível 3 · Estradeiro". */
export function formatLevel(level) {
  return i18n.t('passport.levelWithName', { level, name: i18n.t(`passport.levels.${level}`) });
}

export function refreshPassport(queryClient) {
  return queryClient.invalidateQueries({ queryKey: PASSPORT_KEY });
}

/** `data` is a {@link import('./schema').PassportPublic}. */
export function usePassport() {
  return useQuery({ queryKey: SUMMARY_KEY, queryFn: () => sendRequest('GET /passport') });
}

/** `data` is an array of {@link import('./schema').PointEventPublic}. */
export function usePointEvents() {
  return usePagedQuery({ queryKey: [...PASSPORT_KEY, 'points'], route: 'GET /passport/points' });
}

export function useChooseBadge() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (badgeClubId) => sendRequest('PATCH /passport', { body: { badgeClubId } }),
    onSuccess: (passport) => queryClient.setQueryData(SUMMARY_KEY, passport),
  });
}
