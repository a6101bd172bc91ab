import { useInfiniteQuery } from '@tanstack/react-query';

import { sendRequest } from './client';

function flattenPages(data) {
  return data.pages.flatMap((page) => page.items);
}

/** Loads a `{ items, nextCursor }` route. `data` is the items of all loaded pages. */
export default function usePagedQuery({ route, path, query, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) =>
      sendRequest(route, { path, query: { ...query, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}
