import type { UseQueryResult } from '@tanstack/react-query';

import { listCollections } from '@/database/collectionRepository';
import type { Collection } from '@/domain/collections';
import { useLocalQuery } from '@/hooks/localData';

export function useCollections(): UseQueryResult<Collection[]> {
  return useLocalQuery(['collections'], listCollections);
}
