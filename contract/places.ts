import { z } from 'zod';

import {
  amenitySchema,
  dateTimeSchema,
  gallerySchema,
  positionSchema,
  sourceSchema,
  timeZoneSchema,
} from './common';

export const placeCategorySchema = z.enum([
  'landmark',
  'restaurant',
  'cafe',
  'market',
  'experience',
]);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

const clockTimeSchema = z.string().regex(/^\d\d:\d\d$/);

const openingIntervalSchema = z.object({
  day: z.int().min(0).max(6).describe('0 is Sunday.'),
  open: clockTimeSchema,
  close: clockTimeSchema.describe('At or before open, the interval crosses midnight.'),
});
export type OpeningInterval = z.infer<typeof openingIntervalSchema>;

/** Opening hours for the current seven days, with all that the open state is computed from. */
export const scheduleSchema = z.object({
  hours: z
    .array(openingIntervalSchema)
    .nullable()
    .describe('null is unknown; [] is closed all week.'),
  hoursUnknownDays: z.array(z.int()).describe('Days that hours omits because they are unknown.'),
  ...timeZoneSchema.shape,
  fetchedAt: dateTimeSchema,
});
export type Schedule = z.infer<typeof scheduleSchema>;

/** Enough of a place for a suggestion row, a chip or a venue link. */
export const placeSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  category: placeCategorySchema,
  ...positionSchema.shape,
  cityId: z.string(),
  cityName: z.string(),
});
export type PlaceSummary = z.infer<typeof placeSummarySchema>;

export const placeSchema = z.object({
  kind: z.literal('place'),
  ...placeSummarySchema.shape,
  formerIds: z.array(z.string()).describe('IDs of places that were merged into this one.'),
  localName: z.string().nullable().describe('The name on signs, where it differs from name.'),
  address: z.string().describe('Empty when unknown.'),
  description: z.string().nullable(),
  ...gallerySchema.shape,
  ...scheduleSchema.shape,
  hoursText: z.string().nullable().describe('Free-text hours, given only when hours is null.'),
  feeText: z.string().nullable(),
  visitMinutes: z.int().nullable(),
  bestTime: z.string().nullable(),
  amenities: z.array(amenitySchema),
  nearbyAmenities: z.array(amenitySchema).describe('The subset of amenities that is not on site.'),
  cuisines: z.array(z.string()).describe('OpenStreetMap cuisine values.'),
  diets: z.array(z.string()).describe('OpenStreetMap diet keys, such as vegetarian or halal.'),
  website: z.string().nullable(),
  phone: z.string().nullable(),
  tips: z.array(z.string()),
  storyId: z.string().nullable(),
  sources: z.array(sourceSchema),
});
export type Place = z.infer<typeof placeSchema>;
