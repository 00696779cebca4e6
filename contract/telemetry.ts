import { z } from 'zod';

export const MAX_TELEMETRY_COUNT = 10_000;

/** A closed list, so that a batch cannot carry text, a position or an identifier. */
export const telemetryNameSchema = z.enum([
  'appOpened',
  'searchSubmitted',
  'placeOpened',
  'placeSaved',
  'storyPlayed',
  'directionsOpened',
  'walkStarted',
  'walkFinished',
  'dayPlanned',
  'downloadCompleted',
  'questionAsked',
  'scanCompleted',
  'paywallOpened',
  'purchaseCompleted',
  'renderError',
  'uncaughtError',
  'writeError',
]);
export type TelemetryName = z.infer<typeof telemetryNameSchema>;

export const telemetryBatchSchema = z.object({
  platform: z.enum(['ios', 'android']),
  appVersion: z.string().regex(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/, 'must have the form 1.2.3'),
  counts: z
    .array(z.object({ name: telemetryNameSchema, count: z.int().min(1).max(MAX_TELEMETRY_COUNT) }))
    .min(1)
    .max(100),
});
export type TelemetryBatch = z.infer<typeof telemetryBatchSchema>;
