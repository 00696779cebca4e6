import { type RawBuilder, sql } from 'kysely';

import type { Amenity, Language, Position } from '@contract/common';
import type { BoundingBox, SearchCategory } from '@contract/search';

import { getBoxAround, isInBox, selectDistance } from './geography';
import type { SearchText } from './matching/searchText';

export const NEARBY_RADIUS_METERS = 50_000;

export type SearchArea =
  | { kind: 'city'; cityId: string }
  /** `cityId` is the city at `position`. */
  | { kind: 'nearby'; position: Position; cityId?: string }
  /** A dense viewport holds too many places to sort. */
  | { kind: 'viewport'; box: BoundingBox; isDense: boolean }
  | { kind: 'world' };

export type TextSearch = {
  text: SearchText;
  /** The cities whose places are searched, within the area. */
  cityIds: string[];
  /** The prominence tiers whose places follow those of `cityIds`. Only a viewport bounds them. */
  worldScopes: string[];
  /** True if a place from `worldScopes` must have the query as a whole name. */
  needsWholeName: boolean;
};

/** A search request with its text interpreted. Each page of one search has the same plan. */
export type SearchPlan = {
  area: SearchArea;
  textSearch?: TextSearch;
  category?: SearchCategory;
  amenities: Amenity[];
  /** Set when the results are sorted by their distance from it. */
  distanceOrigin?: Position;
  language: Language;
  /** The time of the first page. It decides which events are upcoming. */
  startedAt: Date;
};

/** Returns the condition that a row, with a `city_id` and the point `location`, is in `area`. */
export function isInArea(area: SearchArea, location: RawBuilder<unknown>): RawBuilder<boolean> {
  switch (area.kind) {
    case 'city':
      return sql`city_id = ${area.cityId}`;
    case 'nearby':
      return sql`(${isInBox(location, getBoxAround(area.position, NEARBY_RADIUS_METERS))}
        and ${selectDistance(location, area.position)} <= ${sql.lit(NEARBY_RADIUS_METERS)})`;
    case 'viewport':
      return isInBox(location, area.box);
    case 'world':
      return sql`true`;
  }
}
