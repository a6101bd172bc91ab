import { useQuery } from '@tanstack/react-query';

import { sendRequest } from './client';

const CATALOGUE_STALE_TIME_MS = 24 * 60 * 60 * 1000;
const BACKFILL_POLL_INTERVAL_MS = 1500;

function useCatalogue(route, query) {
  return useQuery({
    queryKey: ['fipeCatalogue', route, query],
    queryFn: async () => (await sendRequest(route, { query })).items,
    staleTime: CATALOGUE_STALE_TIME_MS,
    enabled: Object.values(query).every(Boolean),
  });
}

export function useFipeBrands() {
  return useCatalogue('GET /fipe/brands', {});
}

export function useFipeModels(brandId) {
  return useCatalogue('GET /fipe/models', { brandId });
}

export function useFipeYears(brandId, modelId) {
  return useCatalogue('GET /fipe/years', { brandId, modelId });
}

/** @returns {Promise<import('./schema').FipeVehiclePublic>} */
export function fetchFipeVehicle(brandId, modelId, yearId) {
  return sendRequest('GET /fipe/vehicle', { query: { brandId, modelId, yearId } });
}

/** `data` is a {@link import('./schema').FipeHistory}. It polls while the server backfills. */
export function useFipeHistory({ fipeCode, year }) {
  return useQuery({
    queryKey: ['fipeHistory', fipeCode, year],
    queryFn: () => sendRequest('GET /fipe/quotes', { query: { fipeCode, year } }),
    refetchInterval: ({ state }) => state.data?.isBackfillPending && BACKFILL_POLL_INTERVAL_MS,
  });
}
