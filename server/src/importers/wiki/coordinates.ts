import { type Position, positionSchema } from '@contract/common';

import { findTemplates } from './templates';

/** A `coord` that is neither an infobox's nor shown at the title locates something else. */
const PAGE_COORDINATES_PATTERN =
  /\{\{\s*geo\s*\|[^{}]*\}\}|\{\{\s*(?:coord|إحداثيات)\s*\|[^{}]*display\s*=[^{}|]*\b(?:title|it|t)\b[^{}]*\}\}|\{\{(?<=(?:coordinates|إحداثيات)\s*=\s*\{\{)\s*(?:coord|إحداثيات)\s*\|[^{}]*\}\}/i;

function createPosition(lat: number, lng: number): Position | undefined {
  return lat === 0 && lng === 0 ? undefined : positionSchema.safeParse({ lat, lng }).data;
}

/** Returns undefined for empty or invalid values, and for 0,0. */
export function parseDecimalPosition(latitude = '', longitude = ''): Position | undefined {
  return latitude && longitude ? createPosition(Number(latitude), Number(longitude)) : undefined;
}

/** `values` is degrees, then optional minutes and seconds, then the hemisphere. */
function parseDegrees(values: string[]): number {
  const degrees = values
    .slice(0, -1)
    .reduce((sum, value, index) => sum + Number(value) / 60 ** index, 0);
  return /[SW]/i.test(values.at(-1) ?? '') ? -degrees : degrees;
}

/** Returns the position of a page's own subject. */
export function findPagePosition(wikitext: string): Position | undefined {
  const [template] = findTemplates(PAGE_COORDINATES_PATTERN.exec(wikitext)?.[0] ?? '');
  if (!template || template.values.some((value) => /globe:(?!earth)/i.test(value)))
    return undefined;
  const { values } = template;
  const latitudeEnd = values.findIndex((value) => /^[NS]$/i.test(value)) + 1;
  const longitudeEnd = values.findIndex((value) => /^[EW]$/i.test(value)) + 1;
  if (latitudeEnd === 0 || longitudeEnd === 0) return parseDecimalPosition(values[0], values[1]);
  return createPosition(
    parseDegrees(values.slice(0, latitudeEnd)),
    parseDegrees(values.slice(latitudeEnd, longitudeEnd)),
  );
}
