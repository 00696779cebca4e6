import type { Amenity } from '@contract/common';
import type { SearchCategory } from '@contract/search';

import { createResettableStore } from './resettableStore';

type FilterState = { category: SearchCategory | undefined; amenities: Amenity[] };

/** The filters that Discover and Map share. */
export const useFilterStore = createResettableStore<FilterState>({
  category: undefined,
  amenities: [],
});

export function toggleAmenity(amenity: Amenity): void {
  useFilterStore.setState(({ amenities }) => ({
    amenities: amenities.includes(amenity)
      ? amenities.filter((other) => other !== amenity)
      : [...amenities, amenity],
  }));
}

export function resetFilters(): void {
  useFilterStore.setState(useFilterStore.getInitialState());
}
