import { sql } from 'kysely';

import { getWordForms, sortByRelevance } from './relevance';
import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';
import { countTokensIn, type Token } from '../mentions/tokens';
import { findPlaceRows } from '../places/placeRepository';
import type { PlaceRow } from '../places/placeTables';

const SEARCHED_PLACE_COUNT = 150;
const MAX_MATCH_COUNT = 3;

export type DescriptionQuery = {
  tokens: Token[];
  minTokenCount: number;
  /** A description needs one of these, since keywords alone are matched by place type. */
  unknownWords: string[];
};

/** Returns the city's prominent places whose name and description have the most of `tokens`. */
export async function findDescribedPlaces(
  database: Database,
  cityId: string,
  { tokens, minTokenCount, unknownWords }: DescriptionQuery,
): Promise<PlaceRow[]> {
  if (unknownWords.length === 0) return [];
  const { rows } = await sql<{ id: string; name: string; description: string }>`
    select id, concat_ws(' ', local_name, name_en, name_ar) as name,
      concat_ws(' ', texts #>> '{en,description}', texts #>> '{ar,description}') as description
    from places where city_id = ${cityId} and is_listed and texts <> '{}'
    order by prominence desc limit ${sql.lit(SEARCHED_PLACE_COUNT)} ${PREPARED}
  `.execute(database);
  const matches = rows
    .map((row) => ({ ...row, wordForms: getWordForms(`${row.name} ${row.description}`) }))
    .filter(({ wordForms }) => unknownWords.some((word) => wordForms.has(word)))
    .map((row) => ({ ...row, tokenCount: countTokensIn(tokens, row.wordForms) }));
  const bestTokenCount = Math.max(minTokenCount, ...matches.map(({ tokenCount }) => tokenCount));
  const bestMatches = matches.filter(({ tokenCount }) => tokenCount === bestTokenCount);
  const ids = sortByRelevance(bestMatches, tokens, ({ name }) => name)
    .slice(0, MAX_MATCH_COUNT)
    .map(({ id }) => id);
  const rowsById = await findPlaceRows(database, ids);
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}
