import { z } from 'zod';

import { idSchema, inputTextSchema, languageQuerySchema, positionSchema } from './common';
import { placeSummarySchema } from './places';

export const MAX_QUESTION_LENGTH = 500;
export const MAX_HISTORY_MESSAGE_COUNT = 6;
export const MAX_ANSWER_LENGTH = 4000;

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
