import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/servicesContext';

import { readRecord, type RecordSource, refreshRecord } from './recordSources';

export type RecordResult<Value> = {
  value: Value | undefined;
  /** Set only when there is no value to show. */
  error: Error | null;
  retry: () => void;
};

type RecordOptions = {
  /** While false, only SQLite is read. */
  canRequest?: boolean;
};

/** Renders a record from SQLite first, and only then refreshes it from the server. */
export function useRecord<Value>(
  source: RecordSource<Value>,
  id: string,
  { canRequest = true }: RecordOptions = {},
): RecordResult<Value> {
  const services = useServices();
  const cachedQuery = useQuery({
    queryKey: getCachedRecordKey(source, id),
    queryFn: () => readRecord(services, source, id),
    staleTime: 0,
  });
  const cached = cachedQuery.data;
  const serverQuery = useQuery({
    queryKey: ['serverRecord', source.kind, id],
    queryFn: () => refreshRecord(services, source, id),
    enabled: canRequest && !cachedQuery.isPending && (!cached || cached.needsRefresh),
  });
  const value = serverQuery.data ?? cached?.value;
  return {
    value,
    error: value === undefined ? serverQuery.error : null,
    retry: () => void serverQuery.refetch(),
  };
}

export function getCachedRecordKey<Value>(source: RecordSource<Value>, id: string): string[] {
  return ['cachedRecord', source.kind, id];
}
