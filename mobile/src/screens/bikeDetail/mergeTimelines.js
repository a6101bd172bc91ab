function compareNewestFirst(first, second) {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  return second.km - first.km || Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/**
 * Combines paged queries of dated records into one query for QueryList, newest first.
 * The list stops at the last loaded record of any query that has more pages, so that a later page
 * never inserts rows above visible ones.
 */
export default function mergeTimelines(queries) {
  const incompleteQueries = queries.filter((query) => query.hasNextPage);
  const lastLoadedRecords = incompleteQueries.map((query) => query.data.at(-1));
  const isLoaded = queries.every((query) => query.data);
  const records = isLoaded ? queries.flatMap((query) => query.data).sort(compareNewestFirst) : [];
  const lastIndex = records.findIndex((record) => lastLoadedRecords.includes(record));
  const visibleRecords = lastIndex === -1 ? records : records.slice(0, lastIndex + 1);

  return {
    data: isLoaded ? visibleRecords : undefined,
    error: queries.find((query) => query.isError)?.error,
    isError: queries.some((query) => query.isError),
    isFetching: queries.some((query) => query.isFetching),
    hasNextPage: incompleteQueries.length > 0,
    fetchNextPage: () => incompleteQueries.forEach((query) => query.fetchNextPage()),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
