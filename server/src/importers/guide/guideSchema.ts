import { z } from 'zod';

import { citySectionSchema } from '@contract/cities';
import {
  amenitySchema,
  idSchema,
  inputTextSchema,
  latitudeSchema,
  longitudeSchema,
} from '@contract/common';
import { MAX_STOP_COUNT, MIN_STOP_COUNT } from '@contract/limits';
import { placeCategorySchema } from '@contract/places';

import { isValidOpeningHours } from '../../opening-hours/schedule';
import { MAX_PROMINENCE } from '../place-records/mergeRecords';

const MAX_NAME_LENGTH = 200;
const MAX_TEXT_LENGTH = 20_000;
const MAX_VISIT_MINUTES = 24 * 60;

// Every scalar arrives as a string, so that `phone: 0039061234` keeps its zeros.
const numberSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'must be a number such as 12 or 41.89')
  .transform(Number);

const textSchema = inputTextSchema.min(1, 'must not be empty').max(MAX_TEXT_LENGTH);
const nameSchema = textSchema.max(MAX_NAME_LENGTH);
const tagValueSchema = z
  .string()
  .regex(/^[a-z\d_]+$/, 'must be a lowercase value such as ice_cream');

/** A plain string is the English text. */
function createLocalizedSchema(schema: z.ZodString): z.ZodType<{ en?: string; ar?: string }> {
  return z.preprocess(
    (value) => (typeof value === 'string' ? { en: value } : value),
    z
      .strictObject({ en: schema.optional(), ar: schema.optional() })
      .refine(({ en, ar }) => (en ?? ar) !== undefined, 'must have en or ar'),
  );
}

const localizedTextSchema = createLocalizedSchema(textSchema);
const localizedNameSchema = createLocalizedSchema(nameSchema);

function rejectDuplicateIds(items: ({ id: string } | string)[], context: z.RefinementCtx): void {
  const seenIds = new Set<string>();
  items.forEach((item, index) => {
    const id = typeof item === 'string' ? item : item.id;
    if (seenIds.has(id))
      context.addIssue({ code: 'custom', path: [index], message: `repeats the ID ${id}` });
    seenIds.add(id);
  });
}

const placeSchema = z
  .strictObject({
    wikidata: z.string().regex(/^Q[1-9]\d{0,11}$/, 'must be a Wikidata ID such as Q10285'),
    category: placeCategorySchema,
    type: tagValueSchema,
    name: localizedNameSchema,
    localName: nameSchema,
    lat: numberSchema.pipe(latitudeSchema),
    lng: numberSchema.pipe(longitudeSchema),
    address: nameSchema,
    website: textSchema.pipe(
      z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }),
    ),
    phone: nameSchema,
    cuisines: z.array(tagValueSchema),
    diets: z.array(tagValueSchema),
    hours: textSchema.refine(
      isValidOpeningHours,
      'must use the opening_hours syntax, such as Mo-Fr 09:00-17:00',
    ),
    amenities: z.array(amenitySchema).transform((amenities) => [...new Set(amenities)]),
    visitMinutes: numberSchema.pipe(z.int().min(1).max(MAX_VISIT_MINUTES)),
    prominence: numberSchema.pipe(z.int().min(0).max(MAX_PROMINENCE)),
    fee: localizedNameSchema,
    bestTime: localizedNameSchema,
    description: localizedTextSchema,
    storySource: localizedTextSchema,
    tips: z.array(localizedTextSchema),
  })
  .partial()
  .extend({ id: idSchema })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'must have both lat and lng, or neither',
  );
export type GuidePlace = z.infer<typeof placeSchema>;

const sectionSchema = z.strictObject({
  kind: citySectionSchema.shape.kind,
  title: localizedNameSchema,
  text: localizedTextSchema,
});

const walkSchema = z.strictObject({
  id: idSchema,
  title: localizedNameSchema,
  description: localizedTextSchema.default({}),
  stops: z.array(idSchema).min(MIN_STOP_COUNT).max(MAX_STOP_COUNT).superRefine(rejectDuplicateIds),
});

/** A key whose last item was deleted, such as a bare `walks:`, is an empty list. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess((value) => value || [], z.array(itemSchema)).default([]);
}

export const guideSchema = z.strictObject({
  city: z.string().regex(/^\d{1,12}$/, 'must be a GeoNames ID such as 3169070'),
  modelWritten: z.stringbool().default(false),
  name: localizedNameSchema.optional(),
  sections: createListSchema(sectionSchema),
  places: createListSchema(placeSchema).superRefine(rejectDuplicateIds),
  walks: createListSchema(walkSchema).superRefine(rejectDuplicateIds),
});
export type Guide = z.infer<typeof guideSchema>;
