import type { CitySection } from '@contract/cities';

import { replacePhrases } from './questionIntent';
import { sortByRelevance } from './relevance';
import { truncateAtSentence } from '../language-model/sentences';
import { hasTokenIn, type Token, tokenizeText } from '../mentions/tokens';

const MAX_PARAGRAPH_COUNT = 3;
const MAX_PARAGRAPH_LENGTH = 600;

type Paragraph = { section: CitySection; text: string };

function getSearchableText({ section, text }: Paragraph): string {
  return `${section.kind} ${section.title} ${text}`;
}

/** Returns the sections whose title has one of `relatedWords`, else all, practical ones first. */
function selectSections(sections: CitySection[], relatedWords: Set<string>): CitySection[] {
  const topicSections = sections.filter(({ title }) =>
    hasTokenIn(replacePhrases(tokenizeText(title)), relatedWords),
  );
  if (topicSections.length > 0) return topicSections;
  return [
    ...sections.filter(({ kind }) => kind === 'practical'),
    ...sections.filter(({ kind }) => kind !== 'practical'),
  ];
}

/** Returns the paragraphs of a city page that best match `tokens`, then `relatedWords`. */
export function selectAdvice(
  sections: CitySection[],
  tokens: Token[],
  relatedWords: Set<string>,
): string[] {
  const paragraphs = selectSections(sections, relatedWords).flatMap((section) =>
    section.paragraphs.map((text) => ({ section, text })),
  );
  const relatedTokens = Array.from(relatedWords, (word) => [word]);
  const paragraphsByTopic = sortByRelevance(paragraphs, relatedTokens, getSearchableText);
  return sortByRelevance(paragraphsByTopic, tokens, getSearchableText)
    .slice(0, MAX_PARAGRAPH_COUNT)
    .map(({ text }) => truncateAtSentence(text, MAX_PARAGRAPH_LENGTH));
}
