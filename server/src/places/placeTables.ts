import type { Generated, JSONColumnType, Selectable } from 'kysely';

import type { Amenity, Language, Source } from '@contract/common';
import type { PlaceCategory } from '@contract/places';

export type Localized<Value> = Partial<Record<Language, Value>>;

/** What a place says in one language. */
export type PlaceText = {
  description?: string;
  feeText?: string;
  hoursText?: string;
  bestTime?: string;
  tips?: string[];
};

export type PlaceTables = {
  /** The merged view of all source records of a place. */
  places: {
    id: string;
    city_id: string;
    category: PlaceCategory;
    /** An OpenStreetMap-style value such as `museum`, `place_of_worship` or `ice_cream`. */
    place_type: string;
    lat: number;
    lng: number;
    time_zone: string;
    country_code: string;
    local_name: string;
    name_en: string | null;
    name_ar: string | null;
    alternate_names: Generated<string[]>;
    address: string | null;
    website: string | null;
    phone: string | null;
    cuisines: Generated<string[]>;
    diets: Generated<string[]>;
    /** In OpenStreetMap's `opening_hours` syntax. */
    opening_hours: string | null;
    /** Includes `nearby_amenities`. */
    amenities: Generated<Amenity[]>;
    nearby_amenities: Generated<Amenity[]>;
    visit_minutes: number | null;
    wikidata_id: string | null;
    /** A Wikimedia Commons file name or an image URL that a source gave. */
    image_name: string | null;
    /** 0 to 1000. */
    prominence: number;
    /** False once the place has left its sources: it leaves search, but its ID resolves. */
    is_listed: Generated<boolean>;
    texts: JSONColumnType<Localized<PlaceText>>;
    /** The text that a story is told from; null for a place with no story. */
    story_source: JSONColumnType<
      Localized<string> | null,
      string | null | undefined,
      string | null
    >;
    sources: JSONColumnType<Source[]>;
  };
  /** IDs that were merged into another place. */
  place_aliases: { alias_id: string; place_id: string };
};

export type PlaceRow = Selectable<PlaceTables['places']>;
