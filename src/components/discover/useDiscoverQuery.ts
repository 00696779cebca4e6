import { getLanguage } from '@/i18n/formatMessage';
import { useFilterStore } from '@/store/filterStore';
import { useLocationStore } from '@/store/locationStore';
import { usePreferenceStore } from '@/store/preferenceStore';
import { useSearchStore } from '@/store/searchStore';
import type { SearchQuery } from '@contract/search';

import type { SearchArea } from './useSearchArea';

const PAGE_SIZE = 30;

/** Returns the search that Discover's controls describe, or null when there is nothing to search yet. */
export function useDiscoverQuery(area: SearchArea): SearchQuery | null {
  const cityId = usePreferenceStore(({ city }) => city?.id);
  const searchOrigin = useLocationStore((location) => location.searchOrigin);
  const submittedText = useSearchStore((search) => search.submittedText);
  const chosenSort = useSearchStore((search) => search.sort);
  const { category, amenities } = useFilterStore();

  if (area === 'locating' || (area === 'none' && !submittedText)) return null;
  const sort = searchOrigin ? chosenSort : 'relevance';
  const needsPosition = area === 'nearMe' || sort === 'distance';
  return {
    q: submittedText || undefined,
    cityId: area === 'city' ? cityId : undefined,
    ...(needsPosition && searchOrigin),
    category,
    amenities: amenities.length > 0 ? amenities : undefined,
    sort,
    lang: getLanguage(),
    limit: PAGE_SIZE,
  };
}
