import type { z } from 'zod';

import { REQUEST_TIMEOUT_MS } from '@contract/limits';

/** How long an HTTP request waits for the model. The rest of the client's timeout is for transfer. */
export const INTERACTIVE_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 2500;

/** How long a call may take when its result is stored, whether or not a client still waits. */
export const BACKGROUND_TIMEOUT_MS = 120_000;

export type CompletionRequest = {
  task: 'story' | 'answer' | 'scan' | 'visitAdvice' | 'translation';
  /** The system message. It never holds text from a user or from an import. */
  instructions: string;
  /** Sent as JSON in the user message, so that no text in it can pose as an instruction. */
  input: object;
  jpegImage?: Buffer;
  /** Some servers ignore it: `instructions` also describes the shape, and callers validate. */
  outputSchema: z.ZodObject;
  timeoutMs: number;
};

export type Completion = { text: string; isTruncated: boolean };

export type LanguageModel = {
  /** Part of the key of stored text, so that one model's output is never served as another's. */
  name: string;
  /** Rejects with an `HttpError`, which is a `LanguageModelError` where the model is at fault. */
  createCompletion: (request: CompletionRequest) => Promise<Completion>;
};

/** Returns what is left of `INTERACTIVE_TIMEOUT_MS` for a request that began at `startedAt`. */
export function getRemainingTimeMs(startedAt: Date): number {
  return Math.max(0, startedAt.getTime() + INTERACTIVE_TIMEOUT_MS - Date.now());
}
