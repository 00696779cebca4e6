import type { CitySection } from '@contract/cities';

import { sortByRelevance } from './relevance';
import { truncateAtSentence } from '../language-model/sentences';
import type { Token } from '../mentions/tokens';

const MAX_PARAGRAPH_COUNT = 3;
const MAX_PARAGRAPH_LENGTH = 600;

type Paragraph = { section: CitySection; text: string };

function getSearchableText({ section, text }: Paragraph): string {
  return `${section.kind} ${section.title} ${text}`;
}

/** Returns the paragraphs that best match `tokens`, then `relatedWords`. Practical ones win ties. */
export function selectAdvice(
  sections: CitySection[],
  tokens: Token[],
  relatedWords: Set<string>,
): string[] {
  const paragraphs = [
    ...sections.filter(({ kind }) => kind === 'practical'),
    ...sections.filter(({ kind }) => kind !== 'practical'),
  ].flatMap((section) => section.paragraphs.map((text) => ({ section, text })));
  const relatedTokens = Array.from(relatedWords, (word) => [word]);
  const paragraphsByTopic = sortByRelevance(paragraphs, relatedTokens, getSearchableText);
  return sortByRelevance(paragraphsByTopic, tokens, getSearchableText)
    .slice(0, MAX_PARAGRAPH_COUNT)
    .map(({ text }) => truncateAtSentence(text, MAX_PARAGRAPH_LENGTH));
}
