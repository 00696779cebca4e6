import { z } from 'zod';

import { AMENITIES } from './protocol';

export const languageSchema = z.enum(['en', 'ar']);
export type Language = z.infer<typeof languageSchema>;

export const languageQuerySchema = z.object({ lang: languageSchema.default('en') });

/** A string from a client. PostgreSQL can store neither NUL nor an unpaired surrogate. */
export const inputTextSchema = z
  .string()
  .trim()
  .refine(
    (text) => !/[\0\ud800-\udfff]/u.test(text),
    'must not contain NUL or an unpaired surrogate',
  );

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,120}$/, 'must be 1 to 120 ASCII letters, digits, hyphens or underscores');

export const idParametersSchema = z.object({ id: idSchema });

export const dateTimeSchema = z.iso.datetime({
  offset: true,
  error: 'must be an ISO time with seconds and an offset, such as 2027-01-12T09:00:00+01:00',
});

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Position = z.infer<typeof positionSchema>;

export const amenitySchema = z.enum(AMENITIES);
export type Amenity = z.infer<typeof amenitySchema>;

export const sourceSchema = z.object({
  name: z.string(),
  url: z.string().nullable(),
  licence: z.string().nullable(),
  isModelWritten: z.boolean(),
});
export type Source = z.infer<typeof sourceSchema>;

export const timeZoneSchema = z.object({
  timeZone: z.string(),
  utcOffsetMinutes: z.int().describe('Offset of timeZone, for clients that do not know the zone.'),
});
export type TimeZoneFields = z.infer<typeof timeZoneSchema>;

const photoCreditSchema = z.object({
  author: z.string(),
  licence: z.string(),
  sourceUrl: z.string().nullable(),
});

/** The three arrays are parallel. */
export const gallerySchema = z.object({
  photos: z.array(z.string()).describe('Full-size photo URLs, relative to the API address.'),
  cardPhotos: z.array(z.string()).describe('The same photos at card size.'),
  photoCredits: z.array(photoCreditSchema),
});
export type Gallery = z.infer<typeof gallerySchema>;

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
