import { z } from 'zod';

import { MAX_ANSWER_LENGTH } from '@contract/limits';

import type { Completion } from '../language-model/languageModel';
import { createInvalidOutputError } from '../language-model/languageModelError';
import { convertToPlainText, findJsonObject, removeReasoning } from '../language-model/modelOutput';
import { splitSentences, truncateAtSentence } from '../language-model/sentences';

export const answerOutputSchema = z.object({ text: z.string(), placeRefs: z.array(z.string()) });
export type AnswerOutput = z.infer<typeof answerOutputSchema>;

/** Captures the valid start of the answer's JSON string, and its closing quote if the value ends. */
const TEXT_FIELD_PATTERN =
  /"(?:text|answer|response)"\s*:\s*"((?:[^"\\\p{Cc}]|\n|\\["\\/bfnrt]|\\u[\da-fA-F]{4})*)("\s*(?:[,}]|$))?/u;

/** JSON or HTML. */
const MARKUP_PATTERN = /[{}]|^\[|\[\s*"|placeRefs|<\/?[a-z!]/i;

function removeUnfinishedSentence(text: string): string {
  return /[.!?؟]\s*$/.test(text) ? text : splitSentences(text).slice(0, -1).join('');
}

/** Returns the readable part of a completion that does not match the schema. */
function recoverText({ text, isTruncated }: Completion): string {
  const reply = removeReasoning(text);
  const fieldMatch = TEXT_FIELD_PATTERN.exec(reply);
  if (!fieldMatch) return isTruncated ? removeUnfinishedSentence(reply) : reply;
  const [, escapedText, closingQuote] = fieldMatch;
  const fieldText: string = JSON.parse(`"${escapedText.replaceAll('\n', '\\n')}"`);
  return closingQuote ? fieldText : removeUnfinishedSentence(fieldText);
}

/** A malformed completion gives its plain text with no references, or throws if it has none. */
export function parseAnswerOutput(completion: Completion): AnswerOutput {
  const { data: output } = answerOutputSchema.safeParse(findJsonObject(completion.text));
  const text = convertToPlainText(output?.text ?? recoverText(completion));
  if (!/[\p{L}\p{N}]/u.test(text) || MARKUP_PATTERN.test(text)) {
    throw createInvalidOutputError('holds no readable answer');
  }
  return { text: truncateAtSentence(text, MAX_ANSWER_LENGTH), placeRefs: output?.placeRefs ?? [] };
}
