import { z } from 'zod';

import { MAX_TELEMETRY_COUNT } from './limits';
import { TELEMETRY_NAMES } from './protocol';

const telemetryNameSchema = z.enum(TELEMETRY_NAMES);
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
