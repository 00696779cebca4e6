import { listRecentSearches } from '@/database/searchHistoryRepository';

import { useLocalQuery } from './localData';

export function useRecentSearches(): string[] {
  return useLocalQuery(['recentSearches'], listRecentSearches).data ?? [];
}
