import { type RawBuilder, sql } from 'kysely';

import { isTagQuery, type SearchTerm, type SearchText } from './searchText';
import { MAX_INDEXED_PREFIX_LENGTH, WORLD_SCOPES } from '../scopes';
import { MIN_CORRECTED_PREFIX_LENGTH } from '../typoCorrection';

const WHOLE_NAME_BONUS = 300;
const PHRASE_IN_NAME_BONUS = 100;

/** A short word with one letter changed is often another word, as Mario is to Maria. */
const MIN_LONG_WORD_LENGTH = 7;
const LONG_WORD_TYPO_PENALTY = 200;
const SHORT_WORD_TYPO_PENALTY = 1000;

export function isOneLongWord({ terms }: SearchText): boolean {
  return terms.length === 1 && terms[0].word.length >= MIN_LONG_WORD_LENGTH;
}

/** Returns the `tsquery` for `terms` in `scope`. Search words and IDs hold no quote or backslash. */
export function formatTextQuery(terms: SearchTerm[], scope: string): string {
  function formatLexeme(word: string, isPrefix: boolean): string {
    if (!isPrefix) return `'${scope}:${word}'`;
    const isIndexed = word.length <= MAX_INDEXED_PREFIX_LENGTH && WORLD_SCOPES.includes(scope);
    return isIndexed ? `'${scope}:${word}*'` : `'${scope}:${word}':*`;
  }

  return terms
    .map(({ word, isPrefix, tags, corrections }) => {
      const isLongPrefix = isPrefix && word.length >= MIN_CORRECTED_PREFIX_LENGTH;
      const alternatives = [
        formatLexeme(word, isPrefix),
        ...tags.flatMap((tag) => [formatLexeme(`#${tag}`, false), formatLexeme(tag, false)]),
        ...corrections.map((correction) => formatLexeme(correction, isLongPrefix)),
      ];
      return `(${alternatives.join(' | ')})`;
    })
    .join(' & ');
}

/** Returns a FROM item with one row of `text_query` and `scope_number` for each of `scopes`. */
export function selectScopes(text: SearchText, scopes: string[]): RawBuilder<unknown> {
  const textQueries = scopes.map((scope) => formatTextQuery(text.terms, scope));
  return sql`unnest(${textQueries}::tsquery[]) with ordinality scopes (text_query, scope_number)`;
}

/** The condition that a `search_places` row matches a row of `selectScopes`. */
export const MATCHES_TEXT = sql<boolean>`terms @@ text_query`;

/** Returns the prominence of a matching `search_places` row, adjusted by how well it matches. */
export function selectRelevance(text: SearchText): RawBuilder<number> {
  // A café named `Museum` must not lead the museums.
  const wholeNameBonus = isTagQuery(text) ? 0 : WHOLE_NAME_BONUS;
  const typoPenalties = text.terms
    .filter(({ corrections }) => corrections.length > 0)
    .map(({ word }) => {
      const penalty =
        word.length < MIN_LONG_WORD_LENGTH ? SHORT_WORD_TYPO_PENALTY : LONG_WORD_TYPO_PENALTY;
      return sql`- (names not like ${`% ${word}%`})::int * ${penalty}`;
    });
  return sql`(prominence + case
    when strpos(names, ${` ${text.phrase}`}) = 0 then 0
    when strpos(names, ${`| ${text.phrase} |`}) = 0 then ${sql.lit(PHRASE_IN_NAME_BONUS)}
    else ${wholeNameBonus}
  end ${sql.join(typoPenalties, sql` `)})`;
}
