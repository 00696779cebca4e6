import type { Language } from '@contract/common';
import type { PlaceCategory } from '@contract/places';

import type { CityRow } from '../../cities/cityTables';
import { getPlaceName } from '../../places/placePresenter';
import type { PlaceRow } from '../../places/placeTables';

type Texts = Record<Language, string>;

export type WalkTheme = {
  /** Part of the walk's ID, so it never changes. */
  name: string;
  /** A category that is absent gives no stop. */
  maxStopCounts: Partial<Record<PlaceCategory, number>>;
  placeTypes?: string[];
  minProminence: number;
  formatTitle: (cityName: Texts, stops: PlaceRow[]) => Texts;
};

export const WALK_THEMES: WalkTheme[] = [
  {
    name: 'highlights',
    maxStopCounts: { landmark: 8, experience: 3, market: 1 },
    minProminence: 200,
    formatTitle: ({ en, ar }) => ({ en: `Highlights of ${en}`, ar: `أبرز معالم ${ar}` }),
  },
  {
    name: 'museums',
    maxStopCounts: { landmark: 5 },
    placeTypes: ['museum'],
    minProminence: 200,
    formatTitle: ({ en, ar }) => ({ en: `Museums of ${en}`, ar: `جولة بين متاحف ${ar}` }),
  },
  {
    name: 'food',
    maxStopCounts: { market: 2, restaurant: 2, cafe: 2 },
    minProminence: 120,
    formatTitle: ({ en, ar }, stops) =>
      stops.some(({ category }) => category === 'market')
        ? { en: `Food and markets of ${en}`, ar: `نكهات ${ar} وأسواقها` }
        : { en: `A taste of ${en}`, ar: `نكهات ${ar}` },
  },
];

export function describeWalk(
  theme: WalkTheme,
  city: Pick<CityRow, 'name' | 'name_ar'>,
  stops: PlaceRow[],
): { title: Texts; description: Texts } {
  const mainStop = stops
    .slice(1, -1)
    .reduce((best, stop) => (stop.prominence > best.prominence ? stop : best));
  const [first, main, last] = [stops[0], mainStop, stops[stops.length - 1]].map((stop) => ({
    en: getPlaceName(stop, 'en'),
    ar: getPlaceName(stop, 'ar'),
  }));
  return {
    // "The city" reads better in an Arabic title than a name in Latin script.
    title: theme.formatTitle({ en: city.name, ar: city.name_ar ?? 'المدينة' }, stops),
    description: {
      en: `A walk from ${first.en} to ${last.en}, by way of ${main.en}.`,
      ar: `جولة تبدأ من ${first.ar} وتنتهي عند ${last.ar}، ومن أبرز محطاتها ${main.ar}.`,
    },
  };
}
