import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { sendRequest } from './client';
import { ALWAYS_STALE, COMMUNITY_KEY, useCommunityMutation } from './community';
import { uploadFiles } from './media';
import usePagedQuery from './usePagedQuery';
import useAdapters from '../hooks/useAdapters';

/** `data` is an array of {@link import('./schema').ClubPublic}, joined or awaiting approval. */
export function useOwnClubs() {
  return useQuery({
    queryKey: [...COMMUNITY_KEY, 'ownClubs'],
    queryFn: async () => (await sendRequest('GET /me/clubs')).items,
  });
}

/** `data` is an array of {@link import('./schema').ClubPublic}. `cityCode` is optional. */
export function useClubSearch(searchText, cityCode) {
  return usePagedQuery({
    queryKey: [...COMMUNITY_KEY, 'search', { searchText, cityCode }],
    route: 'GET /clubs',
    query: { q: searchText, cityCode },
    placeholderData: keepPreviousData,
    meta: { isPersisted: searchText === '' },
    ...ALWAYS_STALE,
  });
}

/** `data` is a {@link import('./schema').ClubPublic}. */
export function useClub(clubId) {
  return useQuery({
    queryKey: [...COMMUNITY_KEY, 'club', clubId],
    queryFn: () => sendRequest('GET /clubs/{clubId}', { path: { clubId } }),
    ...ALWAYS_STALE,
  });
}

/** `data` is an array of {@link import('./schema').ClubMemberPublic}. */
export function useClubMembers(clubId, status) {
  return usePagedQuery({
    queryKey: [...COMMUNITY_KEY, 'members', clubId, status],
    route: 'GET /clubs/{clubId}/members',
    path: { clubId },
    query: { status },
    ...ALWAYS_STALE,
  });
}

/** `data.request` is the rider's pending or rejected club, or null. */
export function useOwnClubRequest() {
  return useQuery({
    queryKey: [...COMMUNITY_KEY, 'ownRequest'],
    queryFn: async () => ({ request: await sendRequest('GET /me/club-request') }),
    ...ALWAYS_STALE,
  });
}

async function buildClubBody(uploads, { city, logos, ...fields }) {
  const [logoId = null] = await uploadFiles(uploads, logos);
  return { ...fields, cityCode: city.code, logoId };
}

export function useRequestClub() {
  const { uploads } = useAdapters();
  return useCommunityMutation(async (values) =>
    sendRequest('POST /me/club-request', { body: await buildClubBody(uploads, values) }),
  );
}

export function useDeleteClubRequest() {
  return useCommunityMutation(() => sendRequest('DELETE /me/club-request'), { closesScreen: true });
}

export function useUpdateClub(clubId) {
  const { uploads } = useAdapters();
  return useCommunityMutation(async (values) =>
    sendRequest('PATCH /clubs/{clubId}', {
      path: { clubId },
      body: await buildClubBody(uploads, values),
    }),
  );
}

export function useJoinClub(clubId) {
  return useCommunityMutation(() =>
    sendRequest('PUT /clubs/{clubId}/membership', { path: { clubId } }),
  );
}

/** Also withdraws a request to join. Takes the options of useCommunityMutation. */
export function useLeaveClub(clubId, options) {
  return useCommunityMutation(
    () => sendRequest('DELETE /clubs/{clubId}/membership', { path: { clubId } }),
    options,
  );
}

/** Takes the user id. */
export function useApproveMember(clubId) {
  return useCommunityMutation((userId) =>
    sendRequest('POST /clubs/{clubId}/members/{userId}/approve', { path: { clubId, userId } }),
  );
}

/** Takes the user id. Also declines a request to join. */
export function useRemoveMember(clubId) {
  return useCommunityMutation((userId) =>
    sendRequest('DELETE /clubs/{clubId}/members/{userId}', { path: { clubId, userId } }),
  );
}

/** Takes the user id of the new admin. */
export function useTransferAdmin(clubId) {
  return useCommunityMutation((userId) =>
    sendRequest('PUT /clubs/{clubId}/admin', { path: { clubId }, body: { userId } }),
  );
}
