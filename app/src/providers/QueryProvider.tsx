import { DAY_MS } from '@komadome/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';
import { CACHE_KEYS, type OfflineCache } from '../services/OfflineCache';
import { useServices } from './ServicesContext';

/** Spread into a query's options to keep its data across launches. No other query is stored. */
export const PERSISTED_QUERY_OPTIONS = {
  meta: { isPersisted: true },
  gcTime: Infinity,
};

/** Increase when the shape of a persisted query changes; the server holds everything in this cache. */
const CACHE_FORMAT_VERSION = '1';

function createProviderProps(
  offlineCache: OfflineCache
): PersistQueryClientProviderProps {
  return {
    // The connectivity report can be wrong, so it never blocks a request.
    client: new QueryClient({
      defaultOptions: {
        queries: {
          networkMode: 'always',
          refetchOnReconnect: true,
          retry: false,
        },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    }),
    persistOptions: {
      persister: createAsyncStoragePersister({
        storage: offlineCache,
        key: CACHE_KEYS.queries,
      }),
      buster: CACHE_FORMAT_VERSION,
      maxAge: 365 * DAY_MS,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) =>
          meta?.isPersisted === true && state.data !== undefined,
        // A restored mutation has no function to run, and would block the later ones of its scope.
        shouldDehydrateMutation: () => false,
      },
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    },
  };
}

export function QueryProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { offlineCache } = useServices();
  const [providerProps] = useState(() => createProviderProps(offlineCache));
  return (
    <PersistQueryClientProvider {...providerProps}>
      {children}
    </PersistQueryClientProvider>
  );
}
