import { sql } from 'kysely';

import type { Position } from '@contract/common';

import { getBoxAround, isInBox, selectDistance } from './geography';
import { SPATIAL_TIERS } from './scopes';
import type { Database } from '../database/database';
import type { PlaceRow } from '../places/placeTables';
import { splitSearchWords } from '../text/foldText';

/** Returns the listed places within `radiusMeters` of `position`, nearest first. */
export async function findPlaceRowsNear(
  database: Database,
  position: Position,
  { radiusMeters, limit }: { radiusMeters: number; limit: number },
): Promise<PlaceRow[]> {
  const isNear = isInBox(sql`location`, getBoxAround(position, radiusMeters));
  const distance = selectDistance(sql`location`, position);
  const tierQueries = SPATIAL_TIERS.map(
    ({ condition }) =>
      sql`select id, ${distance} as distance from search_places where ${condition} and ${isNear}`,
  );
  const { rows } = await sql<PlaceRow>`
    select places.* from places join (
      ${sql.join(tierQueries, sql` union all `)} order by distance, id limit ${limit}
    ) nearest using (id)
    where distance <= ${radiusMeters}
    order by distance, id
  `.execute(database);
  return rows;
}

/**
 * Returns the listed places of `cityId` that have any of `words` in a name. More words, rarer words
 * and higher prominence rank first.
 */
export async function findPlaceRowsByWords(
  database: Database,
  { cityId, words, limit }: { cityId: string; words: string[]; limit: number },
): Promise<PlaceRow[]> {
  const lexemes = [...new Set(words.flatMap(splitSearchWords))].map((word) => `${cityId}:${word}`);
  const { rows } = await sql<PlaceRow>`
    select places.* from places join (
      select id, sum(rarity) * (1000 + prominence) as score
      from unnest(${lexemes}::text[]) lexeme, lateral (
        select id, prominence, 1 / ln(2 + count(*) over ()) as rarity
        from search_places where terms @@ quote_literal(lexeme)::tsquery
      ) matches
      group by id, prominence
      order by score desc, id limit ${limit}
    ) best using (id)
    order by score desc, id
  `.execute(database);
  return rows;
}
