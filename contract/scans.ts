import { z } from 'zod';

import { idSchema, languageQuerySchema, positionSchema } from './common';
import { MAX_SCAN_IMAGE_BYTES } from './limits';

export const scanRequestSchema = z.object({
  imageBase64: z
    .string()
    .min(1)
    .max(Math.ceil(MAX_SCAN_IMAGE_BYTES / 3) * 4),
  ...languageQuerySchema.shape,
  cityId: idSchema.optional(),
  position: positionSchema.optional(),
});
export type ScanRequest = z.infer<typeof scanRequestSchema>;

export const scanKindSchema = z.enum(['plaque', 'poster', 'ticket', 'other']);
export type ScanKind = z.infer<typeof scanKindSchema>;

export const scanResultSchema = z.object({
  kind: scanKindSchema,
  extractedText: z.string().describe('Empty when the image holds no readable text.'),
  explanation: z.string(),
  linkedPlaceId: z.string().nullable(),
  linkedEventId: z.string().nullable(),
  linkedName: z
    .string()
    .nullable()
    .describe('The name of the linked event, else the linked place.'),
});
export type ScanResult = z.infer<typeof scanResultSchema>;
