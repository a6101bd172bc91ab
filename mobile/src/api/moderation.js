import { useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import { ALWAYS_STALE, COMMUNITY_KEY, useCommunityMutation } from './community';
import usePagedQuery from './usePagedQuery';

// The operator's queues hold other riders' private content, which must not stay on the device.
const QUEUE_OPTIONS = { ...ALWAYS_STALE, meta: { isPersisted: false } };

/** A community mutation that also affects other features: reviews and the operator's counters. */
function useModerationMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useCommunityMutation(async (variables) => {
    await mutationFn(variables);
    // A closed screen would otherwise show the hidden content again until it has refetched.
    queryClient.removeQueries({ queryKey: COMMUNITY_KEY, type: 'inactive' });
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey[0] !== COMMUNITY_KEY[0],
    });
  }, options);
}

/** `data` is an array of {@link import('./schema').RiderSummary}. */
export function useBlockedUsers() {
  return usePagedQuery({ queryKey: [...COMMUNITY_KEY, 'blocks'], route: 'GET /me/blocks' });
}

export function useBlockUser() {
  return useModerationMutation(
    (userId) => sendRequest('PUT /me/blocks/{userId}', { path: { userId } }),
    { closesScreen: true },
  );
}

export function useUnblockUser(userId) {
  return useModerationMutation(() =>
    sendRequest('DELETE /me/blocks/{userId}', { path: { userId } }),
  );
}

/** @param {import('./schema').ReportCreate} body */
export function sendReport(body) {
  return sendRequest('POST /reports', { body });
}

/** `data` is an array of {@link import('./schema').ReportPublic}. */
export function useOpenReports() {
  return usePagedQuery({
    queryKey: [...COMMUNITY_KEY, 'reports'],
    route: 'GET /operator/reports',
    ...QUEUE_OPTIONS,
  });
}

/** Takes "dismiss", "hide" or "suspend". */
export function useDecideReport(reportId) {
  return useModerationMutation((action) =>
    sendRequest('POST /operator/reports/{reportId}/decision', {
      path: { reportId },
      body: { action },
    }),
  );
}

/** `data` is an array of {@link import('./schema').ClubRequestPublic}. */
export function usePendingClubRequests() {
  return usePagedQuery({
    queryKey: [...COMMUNITY_KEY, 'pendingRequests'],
    route: 'GET /operator/club-requests',
    ...QUEUE_OPTIONS,
  });
}

export function useApproveClub(clubId) {
  return useModerationMutation(() =>
    sendRequest('POST /operator/club-requests/{clubId}/approve', { path: { clubId } }),
  );
}

/** Takes `{ reason }`. */
export function useRejectClub(clubId) {
  return useModerationMutation((body) =>
    sendRequest('POST /operator/club-requests/{clubId}/reject', { path: { clubId }, body }),
  );
}
