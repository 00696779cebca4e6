import { z } from 'zod';

import { positionSchema, sourceSchema } from './common';
import { placeItemSchema } from './searchItems';

export const citySummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  countryName: z.string(),
  ...positionSchema.shape,
  timeZone: z.string(),
  placeCount: z.int(),
});
export type CitySummary = z.infer<typeof citySummarySchema>;

export const citySectionSchema = z.object({
  kind: z.enum(['overview', 'history', 'culture', 'practical']),
  title: z.string(),
  paragraphs: z.array(z.string()),
});
export type CitySection = z.infer<typeof citySectionSchema>;

export const citySchema = z.object({
  ...citySummarySchema.shape,
  sections: z.array(citySectionSchema),
  topSights: z.array(placeItemSchema),
  sources: z.array(sourceSchema),
});
export type City = z.infer<typeof citySchema>;
