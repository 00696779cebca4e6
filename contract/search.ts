import { z } from 'zod';

import { citySummarySchema } from './cities';
import {
  amenitySchema,
  idSchema,
  inputTextSchema,
  languageQuerySchema,
  latitudeSchema,
  longitudeSchema,
} from './common';
import { MAX_QUERY_LENGTH, MAX_SEARCH_LIMIT } from './limits';
import { placeCategorySchema, placeSummarySchema } from './places';
import { searchItemSchema } from './searchItems';

const numberParameterSchema = z.string().trim().min(1).transform(Number);
const listParameterSchema = z.string().transform((text) => text.split(',').filter(Boolean));

const searchCategorySchema = z.enum([...placeCategorySchema.options, 'event', 'walk']);
export type SearchCategory = z.infer<typeof searchCategorySchema>;

/** West, south, east, north. West is greater than east across the antimeridian. */
const boundingBoxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([, south, , north]) => south <= north, 'south must not exceed north');
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

const contextQuerySchema = z
  .object({
    lat: numberParameterSchema.pipe(latitudeSchema).optional(),
    lng: numberParameterSchema.pipe(longitudeSchema).optional(),
    cityId: idSchema.optional(),
    ...languageQuerySchema.shape,
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lat'],
    message: 'lat and lng must be given together',
  });

export const searchQuerySchema = contextQuerySchema.safeExtend({
  q: inputTextSchema.max(MAX_QUERY_LENGTH).optional(),
  bbox: listParameterSchema
    .transform((values) => values.map(Number))
    .pipe(boundingBoxSchema)
    .optional()
    .describe('west,south,east,north'),
  category: searchCategorySchema.optional().describe('landmark includes experience.'),
  amenities: listParameterSchema.pipe(z.array(amenitySchema)).optional(),
  sort: z.enum(['relevance', 'distance']).default('relevance'),
  limit: numberParameterSchema.pipe(z.int().min(1).max(MAX_SEARCH_LIMIT)).default(30),
  cursor: inputTextSchema.max(1000).optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const searchResponseSchema = z.object({
  items: z.array(searchItemSchema),
  nextCursor: z.string().nullable(),
  city: citySummarySchema
    .nullable()
    .describe('The city that q names, else the city of cityId, else the city at lat and lng.'),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;

export const suggestQuerySchema = contextQuerySchema.safeExtend({
  q: inputTextSchema.max(MAX_QUERY_LENGTH),
});
export type SuggestQuery = z.infer<typeof suggestQuerySchema>;

export const suggestResponseSchema = z.object({
  cities: z.array(citySummarySchema),
  places: z.array(placeSummarySchema),
  namedCityId: z
    .string()
    .nullable()
    .describe('The first of cities, if q is its whole name and does not more likely mean a place.'),
});
export type SuggestResponse = z.infer<typeof suggestResponseSchema>;
