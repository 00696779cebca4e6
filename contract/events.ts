import { z } from 'zod';

import {
  dateTimeSchema,
  gallerySchema,
  latitudeSchema,
  longitudeSchema,
  timeZoneSchema,
} from './common';
import { placeSummarySchema } from './places';

export const eventTimeSchema = z.object({
  startsAt: dateTimeSchema,
  endsAt: dateTimeSchema.nullable().describe('Exclusive: an all-day event ends at local midnight.'),
  isAllDay: z.boolean(),
  ...timeZoneSchema.shape,
});
export type EventTime = z.infer<typeof eventTimeSchema>;

export const cityEventSchema = z.object({
  kind: z.literal('event'),
  id: z.string(),
  title: z.string(),
  description: z.string(),
  cityId: z.string(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  ...eventTimeSchema.shape,
  ...gallerySchema.shape,
  venuePlaceId: z.string().nullable(),
  venueName: z.string().nullable().describe('The name of venue, else the calendar location text.'),
  venue: placeSummarySchema.nullable(),
  ticketUrl: z.string().nullable(),
  isCancelled: z.boolean().describe('A cancelled event has no description and no ticketUrl.'),
});
export type CityEvent = z.infer<typeof cityEventSchema>;
