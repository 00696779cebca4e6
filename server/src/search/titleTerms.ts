import type { Localized } from '../places/placeTables';
import { listSpellings } from '../text/foldText';

export const TITLE_SCOPE = 'title';

/** Returns the `title_terms` column of a walk or an event: the `tsvector` that search matches. */
export function formatTitleTerms(title: Localized<string>, kind: 'walk' | 'event'): string {
  const words = Object.values(title)
    .flatMap(listSpellings)
    .flatMap((spelling) => spelling.split(' '));
  return [...new Set([...words, `#${kind}`])].map((word) => `'${TITLE_SCOPE}:${word}'`).join(' ');
}
