import type { z } from 'zod';

import { describeIssues } from '../validation';
import { createInvalidInputError } from './httpError';

/** Parses a request's query, parameters or body, or throws a 400 that names the parameter. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) throw createInvalidInputError(describeIssues(result.error));
  return result.data;
}
