import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LocalDatabase } from '@/database/localDatabase';
import { useServices } from '@/services/servicesContext';
import { reportWriteFailure } from '@/store/writeFailure';

/** Invalidate this key after a write that does not go through `useLocalMutation`. */
export const LOCAL_QUERY_KEY = ['local'];

/** Reads from SQLite, and again after each `useLocalMutation`. */
export function useLocalQuery<Value>(
  key: unknown[],
  read: (database: LocalDatabase) => Promise<Value>,
): UseQueryResult<Value> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...LOCAL_QUERY_KEY, ...key],
    queryFn: () => read(database),
    staleTime: 0,
  });
}

/** Writes to SQLite, refreshes the mounted local queries, and tells the user if the write fails. */
export function useLocalMutation<Result, Input = void>(
  write: (database: LocalDatabase, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(database, input),
    onError: reportWriteFailure,
    onSettled: () => queryClient.invalidateQueries({ queryKey: LOCAL_QUERY_KEY }),
  });
}
