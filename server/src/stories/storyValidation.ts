import { z } from 'zod';

import type { Language } from '@contract/common';

import type { Completion } from '../language-model/languageModel';
import { createInvalidOutputError } from '../language-model/languageModelError';
import { convertToPlainText, parseOutput } from '../language-model/modelOutput';
import { isWrittenIn, LANGUAGE_NAMES } from '../language-model/outputLanguage';
import { groupSentences, truncateAtSentence } from '../language-model/sentences';
import { hasUnsourcedYear } from '../language-model/unsourcedYears';

/** About half a minute of speech, which is what Play repeats after Pause. */
export const MAX_PARAGRAPH_LENGTH = 500;
export const MAX_STORY_LENGTH = 4000;

const tolerantOutputSchema = z.object({
  paragraphs: z.union([z.string(), z.array(z.string()).transform((items) => items.join('\n'))]),
});

/** Returns the story's paragraphs as plain text, or throws if it is unfit to store. */
export function parseStoryParagraphs(
  completion: Completion,
  sourceText: string,
  language: Language,
): string[] {
  const output = parseOutput(tolerantOutputSchema, completion);
  const story = truncateAtSentence(convertToPlainText(output.paragraphs), MAX_STORY_LENGTH);
  if (story.length > 2 * sourceText.length + MAX_PARAGRAPH_LENGTH) {
    throw createInvalidOutputError('is longer than its source text supports');
  }
  if (!isWrittenIn(story, language)) {
    throw createInvalidOutputError(`is not in ${LANGUAGE_NAMES[language]}`);
  }
  if (hasUnsourcedYear(story, sourceText)) {
    throw createInvalidOutputError('has a year that its source text lacks');
  }
  const paragraphs = story
    .split('\n')
    .filter((line) => /\p{L}/u.test(line))
    .flatMap((line) => groupSentences(line, MAX_PARAGRAPH_LENGTH));
  if (paragraphs.some((paragraph) => paragraph.length > MAX_PARAGRAPH_LENGTH)) {
    throw createInvalidOutputError(`has a clause of over ${MAX_PARAGRAPH_LENGTH} characters`);
  }
  return paragraphs;
}
