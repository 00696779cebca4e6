import type { z } from 'zod';

import type { Completion } from './languageModel';
import { createInvalidOutputError } from './languageModelError';

/** Removes the reasoning that self-hosted models print before their reply, finished or not. */
export function removeReasoning(text: string): string {
  const reply = text.split('</think>').at(-1) ?? '';
  return reply.split('<think>')[0];
}

/** Corrects the two usual syntax errors of models: line breaks in a string, and trailing commas. */
function repairJson(json: string): string {
  return json.replace(/"(?:[^"\\]|\\.)*"|,(?=\s*[\]}])/g, (token) =>
    token === ',' ? '' : token.replace(/\r?\n/g, '\\n'),
  );
}

/** Returns the JSON object in `text`, which may be wrapped in a code fence or in prose. */
export function findJsonObject(text: string): unknown {
  const reply = removeReasoning(text);
  const json = reply.slice(reply.search(/\{\s*"/), reply.lastIndexOf('}') + 1);
  try {
    return JSON.parse(repairJson(json));
  } catch {
    return undefined;
  }
}

/** Returns the JSON object of `completion`, or throws unless it is complete and matches `schema`. */
export function parseOutput<Output>(schema: z.ZodType<Output>, completion: Completion): Output {
  const result = schema.safeParse(findJsonObject(completion.text));
  if (result.success) return result.data;
  throw createInvalidOutputError(
    completion.isTruncated ? 'is truncated' : 'does not match the schema',
  );
}

/** Removes formatting, footnote numbers, and the characters that PostgreSQL cannot store. */
export function convertToPlainText(text: string): string {
  return text
    .replace(/<br ?\/?>|<\/p>/gi, '\n')
    .replace(/<\/?(b|i|em|strong|p)>/gi, '')
    .replace(/[ \t]+/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, '')
    .replace(/^ ?#{1,6} /gm, '')
    .replace(/^ ?[*-] /gm, '• ')
    .replace(/\[([^[\]]+)\]\([^()]*\)/g, '$1')
    .replace(/```\w*|[*`]| ?\[\d{1,2}\]/g, '')
    .trim();
}
