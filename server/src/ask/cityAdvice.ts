import type { CitySection } from '@contract/cities';

import { replacePhrases } from './questionIntent';
import { getWordForms, sortByRelevance } from './relevance';
import { truncateAtSentence } from '../language-model/sentences';
import { hasTokenIn, type Token, tokenizeText } from '../mentions/tokens';

const MAX_PARAGRAPH_COUNT = 3;
const MAX_PARAGRAPH_LENGTH = 600;

type Paragraph = { section: CitySection; text: string };

function listParagraphs(sections: CitySection[]): Paragraph[] {
  return sections.flatMap((section) => section.paragraphs.map((text) => ({ section, text })));
}

function getSearchableText({ section, text }: Paragraph): string {
  return `${section.kind} ${section.title} ${text}`;
}

/**
 * Returns the paragraphs of a city page that best match `tokens`, then `relatedWords`. They come
 * from the sections whose title has one of `relatedWords`, if any. With no match, it returns the
 * page's first paragraph.
 */
export function selectAdvice(
  sections: CitySection[],
  tokens: Token[],
  relatedWords: Set<string>,
): string[] {
  const relatedTokens = Array.from(relatedWords, (word) => [word]);
  const allParagraphs = listParagraphs(sections);
  const topicParagraphs = listParagraphs(
    sections.filter(({ title }) => hasTokenIn(replacePhrases(tokenizeText(title)), relatedWords)),
  );
  const matchingParagraphs = allParagraphs.filter((paragraph) =>
    hasTokenIn([...tokens, ...relatedTokens], getWordForms(getSearchableText(paragraph))),
  );
  const paragraphs =
    [topicParagraphs, matchingParagraphs].find(({ length }) => length > 0) ??
    allParagraphs.slice(0, 1);
  const paragraphsByTopic = sortByRelevance(paragraphs, relatedTokens, getSearchableText);
  return sortByRelevance(paragraphsByTopic, tokens, getSearchableText)
    .slice(0, MAX_PARAGRAPH_COUNT)
    .map(({ text }) => truncateAtSentence(text, MAX_PARAGRAPH_LENGTH));
}
