import { z } from 'zod';

import { idSchema, inputTextSchema, languageQuerySchema, positionSchema } from './common';
import { MAX_ANSWER_LENGTH, MAX_HISTORY_MESSAGE_COUNT, MAX_QUESTION_LENGTH } from './limits';
import { placeSummarySchema } from './places';

const historyMessageSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: inputTextSchema.max(MAX_ANSWER_LENGTH),
  placeRefs: z.array(idSchema).max(20).optional(),
});

export const askRequestSchema = z.object({
  city: idSchema.describe('A city ID.'),
  text: inputTextSchema.min(1).max(MAX_QUESTION_LENGTH),
  ...languageQuerySchema.shape,
  placeId: idSchema.optional(),
  position: positionSchema.optional(),
  history: z.array(historyMessageSchema).max(MAX_HISTORY_MESSAGE_COUNT).default([]),
});
export type AskRequest = z.infer<typeof askRequestSchema>;

export const answerSchema = z.object({
  text: z.string(),
  placeRefs: z.array(z.string()),
  places: z.array(placeSummarySchema),
});
export type Answer = z.infer<typeof answerSchema>;
