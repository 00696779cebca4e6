import { z } from 'zod';

import { idSchema, inputTextSchema, languageQuerySchema } from './common';
import { MAX_REPORTED_TEXT_LENGTH } from './limits';

export const reportSchema = z.object({
  kind: z.enum(['answer', 'explanation', 'story']),
  reason: z.enum(['incorrect', 'offensive', 'other']),
  text: inputTextSchema.min(1).max(MAX_REPORTED_TEXT_LENGTH).describe('The generated text.'),
  placeId: idSchema.optional(),
  ...languageQuerySchema.shape,
});
export type Report = z.infer<typeof reportSchema>;
