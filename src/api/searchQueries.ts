import {
  type FetchQueryOptions,
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/services/servicesContext';
import type { SearchQuery, SearchResponse, SuggestQuery, SuggestResponse } from '@contract/search';

import type { GuideApi } from './guideApi';

/** Sends nothing while `query` is null. */
export function useSearchPages(
  query: SearchQuery | null,
): UseInfiniteQueryResult<InfiniteData<SearchResponse>> {
  const { guideApi } = useServices();
  return useInfiniteQuery({
    queryKey: ['search', query],
    queryFn: query
      ? ({ pageParam, signal }) => guideApi.searchItems({ ...query, cursor: pageParam }, signal)
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Each text has a query key of its own, so a late response never replaces a newer one. */
function getSuggestionOptions(
  guideApi: GuideApi,
  query: SuggestQuery,
): FetchQueryOptions<SuggestResponse> {
  return { queryKey: ['suggestions', query], queryFn: () => guideApi.getSuggestions(query) };
}

export function useSuggestions(query: SuggestQuery): UseQueryResult<SuggestResponse> {
  const { guideApi } = useServices();
  return useQuery({ ...getSuggestionOptions(guideApi, query), placeholderData: keepPreviousData });
}

/** Reuses the response that typing already fetched, if there is one. */
export function fetchSuggestions(
  queryClient: QueryClient,
  guideApi: GuideApi,
  query: SuggestQuery,
): Promise<SuggestResponse> {
  return queryClient.fetchQuery(getSuggestionOptions(guideApi, query));
}
