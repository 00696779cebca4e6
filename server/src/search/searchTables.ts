import type { PlaceCategory } from '@contract/places';

/** Derived from `places` and `cities` by `nameIndex.ts`. */
export type SearchTables = {
  /** One row for each listed place, with all that search filters and ranks by. */
  search_places: {
    id: string;
    city_id: string;
    category: PlaceCategory;
    amenity_mask: number;
    prominence: number;
    /** Longitude and latitude. */
    location: { x: number; y: number };
    /** Every spelling of every name, as in `| trevi fountain | fontana di trevi |`. */
    names: string;
    /** A `tsvector` of `scope:word` lexemes. */
    terms: string;
  };
  search_city_names: {
    city_id: string;
    /** The search words of one name, joined without spaces. */
    name: string;
    weight: number;
    /** True for the main name and the Arabic names of a major city. */
    is_primary: boolean;
  };
  /** Each indexed word under itself and under each deletion of one character. */
  search_word_variants: { variant: string; word: string };
};
