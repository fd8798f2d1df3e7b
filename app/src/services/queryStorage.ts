import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY } from '@showroom/domain/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import { currentUser } from '@/stores/session';

import { rootOf } from './queryClient';
import { KEPT_ROOTS } from './queryRoots';
import { readStoredAnswers, STORED_FORMAT } from './storedAnswers';

// Android cannot read back a stored value above 2 MB, and an Arabic letter takes two bytes.
export const STORED_CHARACTERS = 800_000;

type StoredQuery = PersistedClient['clientState']['queries'][number];

const rank = (query: StoredQuery) => KEPT_ROOTS.indexOf(rootOf(query));

/** A refetch that failed must not cost the device the answer it already had. */
const asAnswered = (query: StoredQuery): StoredQuery => ({
  ...query,
  state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
});

/** Keeps what fits: orders before catalogue pages, and the most recently fetched first. */
export function serializeWithinLimit(client: PersistedClient): string {
  let room = STORED_CHARACTERS;
  const queries = client.clientState.queries
    .map(asAnswered)
    .sort((a, b) => rank(a) - rank(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queries',
  serialize: serializeWithinLimit,
  deserialize: readStoredAnswers,
});

/** Staff open other people's orders, which must not stay on a device that they may take away. */
function isKept(query: Pick<StoredQuery, 'queryKey'>): boolean {
  const [root, part] = query.queryKey;
  if (root === 'orders' && part !== 'list' && currentUser()?.role === 'staff') return false;
  return KEPT_ROOTS.includes(root);
}

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister,
  maxAge: 90 * DAY,
  // When the shape of a kept answer changes, raise it and add the upgrade.
  buster: STORED_FORMAT,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) => query.state.data !== undefined && isKept(query),
  },
};
