import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import { uploadFiles } from './media';
import { OWN_PARTNER_KEY } from './partners';
import useAdapters from '../hooks/useAdapters';

const STAFF_KEY = [...OWN_PARTNER_KEY, 'staff'];

/** `mutationFn` resolves to the new {@link import('./schema').OwnPartner}, or null. */
function useOwnPartnerMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(partner) {
      queryClient.setQueryData(OWN_PARTNER_KEY, partner);
      // The directory, the open slots, the queue and the user's role all depend on the partner.
      queryClient.invalidateQueries();
    },
  });
}

/** Takes a {@link import('./schema').PartnerApplication}. */
export function useSubmitApplication() {
  return useOwnPartnerMutation((body) => sendRequest('PUT /me/partner/application', { body }));
}

export function useWithdrawApplication() {
  return useOwnPartnerMutation(async () => {
    await sendRequest('DELETE /me/partner/application');
    return null;
  });
}

/** Takes a {@link import('./schema').PartnerUpdate}, with `photos` in place of `photoIds`. */
export function useUpdatePartner() {
  const { uploads } = useAdapters();
  return useOwnPartnerMutation(async ({ photos, ...fields }) => {
    const photoIds = photos && (await uploadFiles(uploads, photos));
    return sendRequest('PATCH /me/partner', { body: { ...fields, photoIds } });
  });
}

/** Takes a {@link import('./schema').ServiceFields}. A new serviceId creates the service. */
export function useSaveService(serviceId) {
  return useOwnPartnerMutation((body) =>
    sendRequest('PUT /me/partner/services/{serviceId}', { path: { serviceId }, body }),
  );
}

export function useRemoveService(serviceId) {
  return useOwnPartnerMutation(() =>
    sendRequest('DELETE /me/partner/services/{serviceId}', { path: { serviceId } }),
  );
}

/** `data` is an array of {@link import('./schema').StaffMember}. */
export function useStaff() {
  return useQuery({
    queryKey: STAFF_KEY,
    queryFn: async () => (await sendRequest('GET /me/partner/staff')).items,
  });
}

export function useAddStaffMember() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => sendRequest('POST /me/partner/staff', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: STAFF_KEY }),
  });
}

function deleteStaffMember(userId) {
  return sendRequest('DELETE /me/partner/staff/{userId}', { path: { userId } });
}

export function useRemoveStaffMember() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteStaffMember,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: STAFF_KEY }),
  });
}

export function useLeaveStaff(userId) {
  return useOwnPartnerMutation(async () => {
    await deleteStaffMember(userId);
    return null;
  });
}
