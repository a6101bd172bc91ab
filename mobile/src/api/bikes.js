import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import { uploadFiles } from './media';
import useAdapters from '../hooks/useAdapters';

/** The key of every query about bikes and their records starts with this key. */
export const BIKES_KEY = ['bikes'];

const bikesQuery = {
  queryKey: BIKES_KEY,
  /** @returns {Promise<import('./schema').BikePublic[]>} */
  queryFn: async () => (await sendRequest('GET /bikes')).items,
};

export function useBikes() {
  return useQuery(bikesQuery);
}

/** Reads the bike from the garage's list, so it needs no request. `data` is null if it is gone. */
export function useBike(bikeId) {
  return useQuery({
    ...bikesQuery,
    select: (bikes) => bikes.find((bike) => bike.id === bikeId) ?? null,
  });
}

/** A record changes its bike's km, score, totals and invoices; refetch them all. */
export function refreshBikes(queryClient) {
  queryClient.invalidateQueries({ queryKey: BIKES_KEY });
}

function storeBike(queryClient, savedBike) {
  queryClient.setQueryData(BIKES_KEY, (bikes = []) =>
    bikes.some((bike) => bike.id === savedBike.id)
      ? bikes.map((bike) => (bike.id === savedBike.id ? savedBike : bike))
      : [...bikes, savedBike],
  );
}

export function useCreateBike() {
  const queryClient = useQueryClient();
  const { uploads } = useAdapters();
  return useMutation({
    /** @param {import('./schema').BikeCreate & { photos: object[] }} bike */
    mutationFn: async ({ photos, ...fields }) =>
      sendRequest('POST /bikes', {
        body: { ...fields, photoIds: await uploadFiles(uploads, photos) },
      }),
    onSuccess: (bike) => storeBike(queryClient, bike),
  });
}

export function useUpdateBike(bikeId) {
  const queryClient = useQueryClient();
  const { uploads } = useAdapters();
  return useMutation({
    /** @param {import('./schema').BikeUpdate & { photos?: object[] }} changes */
    mutationFn: async ({ photos, ...fields }) =>
      sendRequest('PATCH /bikes/{bikeId}', {
        path: { bikeId },
        body: { ...fields, photoIds: photos && (await uploadFiles(uploads, photos)) },
      }),
    onSuccess: (bike) => storeBike(queryClient, bike),
  });
}

export function useDeleteBike(bikeId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sendRequest('DELETE /bikes/{bikeId}', { path: { bikeId } }),
    onSuccess: () => {
      queryClient.removeQueries({ queryKey: [...BIKES_KEY, bikeId] });
      queryClient.setQueryData(BIKES_KEY, (bikes) => bikes?.filter((bike) => bike.id !== bikeId));
      refreshBikes(queryClient);
    },
  });
}
