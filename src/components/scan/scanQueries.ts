import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listScanIds, readScan, readThumbnailUri, type Scan } from '@/database/scanRepository';
import { useLocalQuery } from '@/hooks/localData';
import { useServices } from '@/services/servicesContext';

const THUMBNAIL_CACHE_TIME_MS = 10_000;

/** Lists only IDs: each visible row reads its own scan, so a long history opens as fast as a short one. */
export function useScanIds(): UseQueryResult<string[]> {
  return useLocalQuery(['scanIds'], listScanIds);
}

export function useScan(scanId: string): UseQueryResult<Scan | null> {
  return useLocalQuery(['scan', scanId], (database) => readScan(database, scanId));
}

/** A thumbnail never changes, so unlike a local query this one is not read again after each write. */
export function useThumbnailUri(scanId: string): string | null | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: ['scanThumbnail', scanId],
    queryFn: () => readThumbnailUri(database, scanId),
    staleTime: Infinity,
    gcTime: THUMBNAIL_CACHE_TIME_MS,
  }).data;
}
