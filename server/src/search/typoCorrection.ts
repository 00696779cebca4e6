import { distance } from 'fastest-levenshtein';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';

/** Shorter words and numbers are one edit away from too many others. */
const CORRECTABLE_WORD = /^[a-z\u0621-\u064a]{4,24}$/;

export const MIN_CORRECTED_PREFIX_LENGTH = 6;

/** Returns the prefixes of `word` that let a typo be corrected before the word is finished. */
export function listCorrectablePrefixes(word: string): string[] {
  return [...word].map((_, length) => word.slice(0, length)).slice(MIN_CORRECTED_PREFIX_LENGTH);
}

/** Two words that are one typo apart always share one of these variants. */
function listVariants(word: string): string[] {
  const deletions = [...word].map((_, index) => word.slice(0, index) + word.slice(index + 1));
  return [word, ...deletions];
}

function isOneTypoApart(typed: string, word: string): boolean {
  if (typed === word) return false;
  if (distance(typed, word) === 1) return true;
  const index = [...typed].findIndex((letter, letterIndex) => letter !== word[letterIndex]);
  return word === typed.slice(0, index) + typed[index + 1] + typed[index] + typed.slice(index + 2);
}

/** Adds `words` to the vocabulary. Words are never removed: one that no name has matches nothing. */
export async function addToVocabulary(database: Database, words: string[]): Promise<void> {
  const correctableWords = [...new Set(words)].filter((word) => CORRECTABLE_WORD.test(word));
  await sql`
    insert into search_word_variants (variant, word)
    select distinct overlay(added.word placing '' from deleted_index for 1) collate "C", added.word
    from unnest(${correctableWords}::text[]) added (word),
      generate_series(1, length(added.word) + 1) deleted_index
    where (
      select true from search_word_variants where variant = added.word and word = added.word
    ) is null
    order by 1, 2
    on conflict do nothing
  `.execute(database);
}

/**
 * Returns, for each of `words`, the indexed words that differ from it by one inserted, deleted or
 * replaced letter, or by two adjacent letters swapped.
 */
export async function findCorrections(
  database: Database,
  words: string[],
): Promise<Map<string, string[]>> {
  const typedWords = words.filter((word) => CORRECTABLE_WORD.test(word));
  if (typedWords.length === 0) return new Map();
  const { rows } = await sql<{ word: string }>`
    select distinct word from search_word_variants
    where variant = any(${typedWords.flatMap(listVariants)}) ${PREPARED}
  `.execute(database);
  const candidates = rows.map(({ word }) => word);
  return new Map(
    typedWords.map((typed) => [typed, candidates.filter((word) => isOneTypoApart(typed, word))]),
  );
}
