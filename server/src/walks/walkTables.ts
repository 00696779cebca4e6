import type { Generated, JSONColumnType, Selectable } from 'kysely';

import type { Localized } from '../places/placeTables';

export type WalkTables = {
  walks: {
    id: string;
    city_id: string;
    origin: 'guide' | 'generated';
    title: JSONColumnType<Localized<string>>;
    description: JSONColumnType<Localized<string>>;
    /** In walking order; may hold aliases. */
    stop_place_ids: string[];
    /** The position of the first stop. */
    lat: number;
    lng: number;
    total_meters: number;
    total_minutes: number;
    has_step_free_legs: boolean;
    /** 0 to 1000, on the scale of places. */
    prominence: number;
    /** False once its source no longer gives the walk: it leaves search, but its ID resolves. */
    is_listed: Generated<boolean>;
    /** The search index of `title`. */
    title_terms: Generated<string>;
  };
};

export type WalkRow = Selectable<WalkTables['walks']>;
