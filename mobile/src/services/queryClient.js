import { DAY_MS, SECOND_MS } from '@ridebell/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 10 * SECOND_MS;
const RETRY_DELAY_MS = 500;
const PERSISTED_CACHE_MAX_AGE_MS = 30 * DAY_MS;

/** The first element of every query key. Mutations and socket events invalidate whole scopes. */
export const QUERY_SCOPES = {
  account: 'account',
  alerts: 'alerts',
  links: 'links',
  records: 'records',
  staff: 'staff',
  trips: 'trips',
};

/** Query options that keep a result on the device. Android's storage holds only about 2 MB per value. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

export async function invalidateMatchingQueries(queryClient, predicate) {
  // react-query does not restart a query's first fetch, whose response may predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

export function invalidateScopes(queryClient, scopes) {
  return invalidateMatchingQueries(queryClient, ({ queryKey }) => scopes.includes(queryKey[0]));
}

/** A mutation lists the scopes that it changes in `meta.invalidates`. */
export function createQueryClient({ network, appState }) {
  onlineManager.setEventListener(network.subscribeToConnectivity);
  focusManager.setEventListener(appState.subscribeToForeground);

  const queryClient = new QueryClient({
    mutationCache: new MutationCache({
      onSuccess(_data, _variables, _result, mutation) {
        invalidateScopes(queryClient, mutation.meta?.invalidates ?? []);
      },
    }),
    // Offline, a request fails and shows its error. By default it would pause silently.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount === 0 && Boolean(error.isRetryable),
        retryDelay: RETRY_DELAY_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

export function createPersistOptions({ keyValueStorage }) {
  return {
    persister: createAsyncStoragePersister({
      storage: keyValueStorage,
      key: 'ridebell.queryCache',
    }),
    maxAge: PERSISTED_CACHE_MAX_AGE_MS,
    // A query whose refetch failed offline has the status 'error', and its data must stay stored.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.isPersisted && state.data),
    },
  };
}
