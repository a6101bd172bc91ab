import { useQuery } from '@tanstack/react-query';

import ApiError from './ApiError';
import { BIKES_KEY } from './bikes';
import { buildApiUrl, buildAuthHeaders, sendRequest } from './client';
import i18n from '../i18n';

/** `data` is a {@link import('./schema').ResaleReport}. */
export function useResaleReport(bikeId) {
  return useQuery({
    queryKey: [...BIKES_KEY, bikeId, 'resaleReport'],
    queryFn: () => sendRequest('GET /bikes/{bikeId}/resale-report', { path: { bikeId } }),
    refetchOnMount: 'always',
  });
}

/** Returns the local URI of the CSV of `table`, which is "maintenance" or "fills". */
export async function downloadCsv(sharing, { bikeId, table, name }) {
  const path = `/bikes/${encodeURIComponent(bikeId)}/${table}.csv?language=${i18n.language}`;
  try {
    return await sharing.downloadFile({
      url: buildApiUrl(path),
      headers: buildAuthHeaders(),
      name,
    });
  } catch (cause) {
    throw new ApiError({ code: 'network', message: `GET ${path} failed: ${cause.message}` });
  }
}
