import type { CitySection } from '@contract/cities';

import { sortByRelevance } from './relevance';
import { truncateAtSentence } from '../language-model/sentences';
import type { Token } from '../mentions/tokens';

const MAX_PARAGRAPH_COUNT = 3;
const MAX_PARAGRAPH_LENGTH = 600;

/** Returns the paragraphs of a city page that best match `tokens`. Practical ones win ties. */
export function selectAdvice(sections: CitySection[], tokens: Token[]): string[] {
  const paragraphs = [
    ...sections.filter(({ kind }) => kind === 'practical'),
    ...sections.filter(({ kind }) => kind !== 'practical'),
  ].flatMap((section) => section.paragraphs.map((text) => ({ section, text })));
  return sortByRelevance(
    paragraphs,
    tokens,
    ({ section, text }) => `${section.kind} ${section.title} ${text}`,
  )
    .slice(0, MAX_PARAGRAPH_COUNT)
    .map(({ text }) => truncateAtSentence(text, MAX_PARAGRAPH_LENGTH));
}
