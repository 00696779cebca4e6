import { z } from 'zod';

import {
  dateTimeSchema,
  idSchema,
  type Language,
  languageQuerySchema,
  languageSchema,
  sourceSchema,
} from './common';

export function createStoryId(placeId: string, language: Language): string {
  return `${placeId}-${language}`;
}

export const storyRequestSchema = z.object({ placeId: idSchema, ...languageQuerySchema.shape });
export type StoryRequest = z.infer<typeof storyRequestSchema>;

export const storySchema = z.object({
  id: z.string(),
  placeId: z.string(),
  lang: languageSchema,
  paragraphs: z.array(z.string()).min(1),
  generatedAt: dateTimeSchema,
  sources: z.array(sourceSchema),
});
export type Story = z.infer<typeof storySchema>;
