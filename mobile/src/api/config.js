import { useQuery } from '@tanstack/react-query';

import { sendRequest } from './client';

/** `data` is a {@link import('./schema').FeatureConfig}. */
export function useFeatureConfig() {
  return useQuery({ queryKey: ['config'], queryFn: () => sendRequest('GET /config') });
}
