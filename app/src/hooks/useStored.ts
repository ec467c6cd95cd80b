import { useQuery, type QueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useRuntime } from '../context/runtime';
import type { Database, Reader } from '../storage/database';
import type { StoredValue } from '../storage/storedValue';

/** A query whose key starts with this is read again after every write. */
export const STORED = 'stored';

/** The `meta` of a query that the user waits on after a save. Reads take turns. */
export const READ_FIRST = {};

export function refreshOnWrites(database: Database, client: QueryClient): () => void {
  const stored = { queryKey: [STORED] };
  async function refresh() {
    // A first read that is under way would otherwise be kept, though it began before the write.
    await client.cancelQueries(stored);
    for (const isFirst of [true, false]) {
      void client.invalidateQueries({
        ...stored,
        predicate: ({ meta }) => (meta === READ_FIRST) === isFirst,
      });
    }
  }
  return database.onWrite(() => void refresh());
}

/** Reads from the device's database and stays current. `key` names all that `read` depends on. */
export function useStored<Data>(
  key: readonly unknown[],
  read: (db: Reader) => Promise<Data>,
  options?: Pick<
    UseQueryOptions<Data>,
    'enabled' | 'subscribed' | 'placeholderData' | 'gcTime' | 'meta'
  >,
) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: [STORED, ...key],
    queryFn: () => database.read(read),
    staleTime: Infinity,
    ...options,
  });
}

export const useStoredValue = <Value>({ key, read }: StoredValue<Value>) =>
  useStored(['value', key], read).data;
