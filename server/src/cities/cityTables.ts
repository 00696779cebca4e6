import type { Generated, JSONColumnType, Selectable } from 'kysely';

import type { CitySection } from '@contract/cities';
import type { Language, Source } from '@contract/common';

import type { SourceKind } from '../sourceKinds';

export type CityTables = {
  cities: {
    /** The GeoNames ID. */
    id: string;
    name: string;
    /** Set only from a source that tags its language. */
    name_ar: string | null;
    /** Searchable but never displayed: GeoNames gives them without a language. */
    alternate_names: string[];
    country_code: string;
    /** The GeoNames feature code; `PPLX` is a district. */
    feature_code: string;
    population: number;
    lat: number;
    lng: number;
    time_zone: string;
    /** The number of listed places. */
    place_count: Generated<number>;
  };
  /** What one source says about a city in one language. */
  city_pages: {
    city_id: string;
    lang: Language;
    source_kind: SourceKind;
    sections: JSONColumnType<CitySection[]>;
    sources: JSONColumnType<Source[]>;
  };
};

export type CityRow = Selectable<CityTables['cities']>;
