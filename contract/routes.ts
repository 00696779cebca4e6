import { z } from 'zod';

import { positionSchema } from './common';

export const routeRequestSchema = z.object({
  from: positionSchema,
  to: positionSchema,
  mode: z.literal('walking').default('walking'),
  stepFree: z.boolean().default(false),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

const maneuverSchema = z.enum([
  'depart',
  'continue',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uTurn',
  'roundabout',
  'steps',
  'elevator',
  'escalator',
  'ferry',
  'arrive',
]);
export type Maneuver = z.infer<typeof maneuverSchema>;

const routeStepSchema = z.object({
  maneuver: maneuverSchema,
  streetName: z.string().nullable(),
  distanceMeters: z.int(),
  durationSeconds: z.int(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

export const routeSchema = z.object({
  polyline: z.string().describe('Encoded polyline with six decimal places.'),
  distanceMeters: z.int(),
  durationSeconds: z.int(),
  steps: z.array(routeStepSchema),
});
export type Route = z.infer<typeof routeSchema>;

export const routeResponseSchema = z.object({ route: routeSchema.nullable() });
