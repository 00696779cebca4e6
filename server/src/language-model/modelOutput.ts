import type { z } from 'zod';

import type { Completion } from './languageModel';
import { createInvalidOutputError } from './languageModelError';

/** Removes the reasoning that self-hosted models print before their reply, finished or not. */
export function removeReasoning(text: string): string {
  const reply = text.split('</think>').at(-1) ?? '';
  return reply.split('<think>')[0];
}

/** Returns the JSON object in `text`, which may be wrapped in a code fence or in prose. */
export function findJsonObject(text: string): unknown {
  const reply = removeReasoning(text);
  try {
    return JSON.parse(reply.slice(reply.search(/\{\s*"/), reply.lastIndexOf('}') + 1));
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

/** Removes Markdown, footnote numbers, and the characters that PostgreSQL cannot store. */
export function convertToPlainText(text: string): string {
  return text
    .replace(/[ \t]+/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, '')
    .replace(/^ ?#{1,6} /gm, '')
    .replace(/^ ?[*-] /gm, '• ')
    .replace(/\[([^[\]]+)\]\([^()]*\)/g, '$1')
    .replace(/```\w*|[*`]| ?\[\d{1,2}\]/g, '')
    .trim();
}
