import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

/** Increase it when a release cannot render the responses that an earlier one cached. */
const CACHE_VERSION = '1';
/** Android cannot read back an AsyncStorage value of more than 2 MB. */
export const MAX_CACHE_LENGTH = 1_500_000;

const querySchema = z.looseObject({
  queryKey: z.array(z.any()),
  queryHash: z.string(),
  state: z.looseObject({ status: z.literal('success'), dataUpdatedAt: z.number() }),
});
const cacheSchema = z.object({
  buster: z.string(),
  timestamp: z.number(),
  clientState: z.object({ queries: z.array(querySchema) }),
});

/** A query whose refetch failed still has data, and is what an offline start shows. */
function shouldDehydrateQuery({ meta, state }) {
  return state.data !== undefined && meta?.isPersisted !== false;
}

function clearFailure(query) {
  const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state };
}

/** Keeps the most recently updated queries that fit in MAX_CACHE_LENGTH. */
function serializeCache({ clientState, ...cache }) {
  const newestFirst = clientState.queries
    .map(clearFailure)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    queries.push(query);
    remainingLength -= length;
  }
  return JSON.stringify({ ...cache, clientState: { queries } });
}

function deserializeCache(text) {
  try {
    return cacheSchema.parse(JSON.parse(text));
  } catch {
    // The next save overwrites an invalid cache.
    return undefined;
  }
}

/**
 * Restores the query cache of userId and saves each later change.
 * Returns `{ restoration, stop(), erase() }`; `restoration` is a promise.
 */
export default function persistCache(queryClient, userId) {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `cache:${userId}`,
    serialize: serializeCache,
    // A read that ends after sign-out must not fill the next user's cache.
    deserialize: (text) => (isStopped ? undefined : deserializeCache(text)),
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  });

  function stop() {
    isStopped = true;
    unsubscribe();
  }

  return { restoration, stop, erase: persister.removeClient };
}
