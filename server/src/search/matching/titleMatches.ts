import { type RawBuilder, sql } from 'kysely';

import { excludeFromIndexes } from '../results/searchResults';
import type { SearchPlan } from '../searchPlan';
import { formatTextQuery } from './textMatches';
import { TITLE_SCOPE } from '../titleTerms';

/** Returns the condition that a walk or an event matches the text of `plan`, if it has any. */
export function matchesTitle({ area, textSearch }: SearchPlan): RawBuilder<boolean> {
  if (!textSearch) return sql`true`;
  const textQuery = formatTextQuery(textSearch.text.terms, TITLE_SCOPE);
  const condition = sql<boolean>`title_terms @@ ${textQuery}::tsquery`;
  return area.kind === 'world' ? condition : excludeFromIndexes(condition);
}
