import { z } from 'zod';

import { amenitySchema, latitudeSchema, longitudeSchema, positionSchema } from './common';
import { eventTimeSchema } from './events';
import { placeCategorySchema, scheduleSchema } from './places';

const itemShape = {
  id: z.string(),
  name: z.string(),
  cityId: z.string(),
  photo: z.string().nullable().describe('Card-size photo URL, relative to the API address.'),
  amenities: z.array(amenitySchema),
};

export const placeItemSchema = z.object({
  kind: z.literal('place'),
  ...itemShape,
  ...positionSchema.shape,
  ...scheduleSchema.shape,
  category: placeCategorySchema,
  cuisines: z.array(z.string()),
  hasStory: z.boolean(),
});
export type PlaceItem = z.infer<typeof placeItemSchema>;

const walkItemSchema = z.object({
  kind: z.literal('walk'),
  ...itemShape,
  ...positionSchema.shape,
  stopCount: z.int(),
  totalMeters: z.int(),
  totalMinutes: z.int(),
});
export type WalkItem = z.infer<typeof walkItemSchema>;

const eventItemSchema = z.object({
  kind: z.literal('event'),
  ...itemShape,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  ...eventTimeSchema.shape,
  venueName: z.string().nullable(),
});
export type EventItem = z.infer<typeof eventItemSchema>;

export const searchItemSchema = z.discriminatedUnion('kind', [
  placeItemSchema,
  walkItemSchema,
  eventItemSchema,
]);
export type SearchItem = z.infer<typeof searchItemSchema>;
