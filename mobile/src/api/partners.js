import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import useAdapters from '../hooks/useAdapters';

export const PARTNERS_KEY = ['partners'];
export const OWN_PARTNER_KEY = ['me', 'partner'];

const POSITION_STALE_TIME_MS = 60_000;

/** Resolves to the position rounded to about 100 m, or null when the device has no fix. */
async function readPosition(location) {
  try {
    const { lat, lng } = await location.getPosition();
    return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
  } catch {
    return null;
  }
}

/**
 * Searches around `city`; without one, around the device if `canLocate`, or else the user's city.
 * `filters` is `{ query, category, maintenanceType }`. `data` is `{ items, position }`: an array of
 * {@link import('./schema').NearbyPartner}, and the position of the device if it was used.
 */
export function useNearbyPartners({ city, canLocate }, filters, options) {
  const queryClient = useQueryClient();
  const { location } = useAdapters();
  const usesDevice = canLocate && !city;

  function fetchPosition() {
    return queryClient.fetchQuery({
      queryKey: ['position'],
      queryFn: () => readPosition(location),
      staleTime: POSITION_STALE_TIME_MS,
      meta: { isPersisted: false },
    });
  }

  return useQuery({
    // The position is not in the key, so the last result stays readable offline after moving.
    queryKey: [...PARTNERS_KEY, 'nearby', { cityCode: city?.code, usesDevice, ...filters }],
    async queryFn() {
      const position = usesDevice ? await fetchPosition() : null;
      const origin = position ?? city;
      const query = { lat: origin?.lat, lng: origin?.lng, ...filters };
      const { items } = await sendRequest('GET /partners', { query });
      return { items, position };
    },
    placeholderData: keepPreviousData,
    meta: { isPersisted: !filters.query },
    ...options,
  });
}

/** `data` is a {@link import('./schema').PartnerPublic}. */
export function usePartner(partnerId) {
  return useQuery({
    queryKey: [...PARTNERS_KEY, partnerId],
    queryFn: () => sendRequest('GET /partners/{partnerId}', { path: { partnerId } }),
  });
}

/** `data` is an {@link import('./schema').OwnPartner} in any status, or null without one. */
export function useOwnPartner(options) {
  return useQuery({
    queryKey: OWN_PARTNER_KEY,
    queryFn: () => sendRequest('GET /me/partner'),
    ...options,
  });
}
