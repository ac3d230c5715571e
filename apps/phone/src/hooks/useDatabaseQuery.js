import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDatabase } from '../context/DatabaseContext.js';

/** Every query on the database has this prefix, and every write invalidates it. */
export const DATABASE_QUERY_KEY = ['database'];

/** Local data goes stale only when the app writes it. */
export const DATABASE_QUERY_OPTIONS = { staleTime: Infinity };

export async function invalidateDatabaseQueries(queryClient) {
  // invalidateQueries does not restart an initial fetch, which would return rows before the write.
  await queryClient.cancelQueries({ queryKey: DATABASE_QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: DATABASE_QUERY_KEY });
}

/** Returns the query of readData(database). key is the query key without the database prefix. */
export function useDatabaseQuery(key, readData, options) {
  const database = useDatabase();
  return useQuery({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: [...DATABASE_QUERY_KEY, ...key],
    queryFn: () => readData(database),
    ...options,
  });
}

/** Returns the mutation of writeData(database, variables). It settles once queries are fresh. */
export function useDatabaseMutation(writeData) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => writeData(database, variables),
    onSettled: () => invalidateDatabaseQueries(queryClient),
  });
}
