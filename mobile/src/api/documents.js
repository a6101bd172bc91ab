import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { BIKES_KEY } from './bikes';
import { sendRequest } from './client';
import { uploadFiles } from './media';
import usePagedQuery from './usePagedQuery';
import useAdapters from '../hooks/useAdapters';

const buildDocumentsKey = (bikeId) => [...BIKES_KEY, bikeId, 'documents'];

/** `data` is an array of {@link import('./schema').MediaPublic}. */
export function useDocuments(bikeId) {
  return useQuery({
    queryKey: buildDocumentsKey(bikeId),
    queryFn: async () =>
      (await sendRequest('GET /bikes/{bikeId}/documents', { path: { bikeId } })).items,
  });
}

/** `data` is an array of {@link import('./schema').Invoice}. */
export function useInvoices(bikeId) {
  return usePagedQuery({
    queryKey: [...BIKES_KEY, bikeId, 'invoices'],
    route: 'GET /bikes/{bikeId}/invoices',
    path: { bikeId },
  });
}

export function useAddDocuments(bikeId) {
  const queryClient = useQueryClient();
  const { uploads } = useAdapters();
  return useMutation({
    mutationFn: async (files) =>
      sendRequest('POST /bikes/{bikeId}/documents', {
        path: { bikeId },
        body: { mediaIds: await uploadFiles(uploads, files) },
      }),
    onSuccess: (page) => queryClient.setQueryData(buildDocumentsKey(bikeId), page.items),
  });
}

export function useDeleteDocument(bikeId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (mediaId) =>
      sendRequest('DELETE /bikes/{bikeId}/documents/{mediaId}', { path: { bikeId, mediaId } }),
    onSuccess: (_response, mediaId) =>
      queryClient.setQueryData(buildDocumentsKey(bikeId), (documents) =>
        documents.filter((document) => document.id !== mediaId),
      ),
  });
}
