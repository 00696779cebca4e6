import { z } from 'zod';

import {
  dateTimeSchema,
  gallerySchema,
  idSchema,
  languageQuerySchema,
  positionSchema,
} from './common';
import { MAX_STOP_COUNT, MIN_STOP_COUNT } from './limits';
import { placeSchema } from './places';

export const walkSchema = z.object({
  kind: z.literal('walk'),
  id: z.string(),
  title: z.string(),
  description: z.string().nullable(),
  city: z.string().describe('A city ID.'),
  ...gallerySchema.shape,
  stopPlaceIds: z.array(z.string()),
  stops: z.array(placeSchema),
  totalMeters: z.int(),
  totalMinutes: z.int().describe('Walking time plus time at the stops.'),
  isStepFree: z.boolean().describe('Request the legs of this walk with stepFree.'),
});
export type Walk = z.infer<typeof walkSchema>;

export const planRequestSchema = z.object({
  placeIds: z.array(idSchema).min(MIN_STOP_COUNT).max(MAX_STOP_COUNT),
  startsAt: dateTimeSchema,
  startPosition: positionSchema.optional(),
  stepFree: z.boolean().default(false),
  ...languageQuerySchema.shape,
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

const plannedVisitSchema = z.object({
  placeId: z.string().describe('The current ID, as in walk.stopPlaceIds.'),
  arrivesAt: dateTimeSchema,
  departsAt: dateTimeSchema,
  walkMinutes: z.int().describe('From the previous stop or startPosition.'),
  walkMeters: z.int(),
  waitMinutes: z.int().describe('From arrivesAt until the place opens.'),
  hasKnownHours: z.boolean(),
});
export type PlannedVisit = z.infer<typeof plannedVisitSchema>;

const skippedPlaceSchema = z.object({
  placeId: z.string().describe('The ID as the request gave it, which may be an alias.'),
  reason: z.enum(['closed', 'doesNotFit', 'noRoute']),
});
export type SkippedPlace = z.infer<typeof skippedPlaceSchema>;

export const dayPlanSchema = z.object({
  walk: walkSchema.nullable().describe('null when fewer than two places can be visited.'),
  visits: z.array(plannedVisitSchema),
  skipped: z.array(skippedPlaceSchema),
});
export type DayPlan = z.infer<typeof dayPlanSchema>;
