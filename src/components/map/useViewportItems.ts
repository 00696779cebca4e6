import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { type MapItem, mergeViewportItems, VIEWPORT_ITEM_LIMIT } from '@/domain/mapItems';
import { getLanguage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { useFilterStore } from '@/store/filterStore';
import type { BoundingBox, SearchQuery, SearchResponse } from '@contract/search';

export type ViewportItems = {
  items: MapItem[];
  status: 'loading' | 'failed' | 'empty' | 'loaded';
  error: Error | null;
  retry: () => void;
};

type ShownItems = { filterKey: string; items: MapItem[]; mergedResponse?: SearchResponse };

/** Searches within `bbox`. Earlier items stay while a request is pending or failed, unless the filters change. */
export function useViewportItems(bbox: BoundingBox): ViewportItems {
  const { guideApi } = useServices();
  const { category, amenities } = useFilterStore();
  const query: SearchQuery = {
    bbox,
    category,
    amenities: amenities.length > 0 ? amenities : undefined,
    sort: 'relevance',
    lang: getLanguage(),
    limit: VIEWPORT_ITEM_LIMIT,
  };
  const {
    data: response,
    error,
    isLoading,
    refetch,
  } = useQuery({
    queryKey: ['viewport', query],
    queryFn: ({ signal }) => guideApi.searchItems(query, signal),
  });

  const filterKey = [category, ...amenities].join();
  const [shown, setShown] = useState<ShownItems>({ filterKey, items: [] });
  if (shown.filterKey !== filterKey) {
    setShown({ filterKey, items: [] });
  } else if (response && response !== shown.mergedResponse) {
    const items = mergeViewportItems(shown.items, response.items, bbox);
    setShown({ filterKey, items, mergedResponse: response });
  }

  function getStatus(): ViewportItems['status'] {
    if (isLoading) return 'loading';
    if (error) return 'failed';
    return shown.items.length === 0 ? 'empty' : 'loaded';
  }

  return { items: shown.items, status: getStatus(), error, retry: () => void refetch() };
}
