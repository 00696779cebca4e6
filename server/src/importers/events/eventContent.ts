import { compile } from 'html-to-text';
import { z } from 'zod';

import { type Position, positionSchema } from '@contract/common';

import type { CalendarEvent } from './calendarEvent';
import type { Localized } from '../../places/placeTables';
import { mapLanguages } from '../place-records/mergeTexts';

export type EventContent = {
  title: Localized<string>;
  description: Localized<string>;
  location: string;
  position: Position | undefined;
  httpsUrl: string | null;
};

const MAX_TITLE_LENGTH = 300;
const MAX_DESCRIPTION_LENGTH = 5000;
const HTML_TAG_PATTERN =
  /<\/?(a|b|i|u|p|br|hr|em|strong|div|span|font|ul|ol|li|h[1-6]|img|table|script|style|html)(\s[^<>]*)?\/?>/i;

/** node-ical gives a property with parameters as an object, and a repeated one as an array. */
const singleValueSchema = z.union([
  z.string(),
  z.object({ val: z.string() }).transform(({ val }) => val),
]);
const propertySchema = z
  .union([singleValueSchema, z.array(singleValueSchema).transform(([value]) => value)])
  .default('');

const convertHtmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'hr', 'td'].map((selector) => ({
      selector,
      format: 'block',
    })),
  ],
});

/** Returns a text property as plain text. Angle brackets in text that has no HTML tag are kept. */
function readText(property: unknown, maxLength: number): string {
  const value = propertySchema.parse(property);
  const html = HTML_TAG_PATTERN.test(value) ? value : value.replaceAll('<', '&lt;');
  const text = convertHtmlToText(html)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  return text.length > maxLength ? `${[...text].slice(0, maxLength - 1).join('')}…` : text;
}

function readLocalizedText(
  property: unknown,
  arabicProperty: unknown,
  maxLength: number,
): Localized<string> {
  const properties = { en: property, ar: arabicProperty };
  return mapLanguages((language) => readText(properties[language], maxLength) || undefined) ?? {};
}

/** Exporters write 0;0 for an unknown position. */
function readPosition({ geo }: CalendarEvent): Position | undefined {
  if (!geo || (geo.lat === 0 && geo.lon === 0)) return undefined;
  return positionSchema.safeParse({ lat: geo.lat, lng: geo.lon }).data;
}

function readHttpsUrl(event: CalendarEvent): string | null {
  const url = propertySchema.parse(event.url).trim();
  return /^https:\/\//i.test(url) && URL.canParse(url) ? new URL(url).href : null;
}

export function readEventContent(event: CalendarEvent): EventContent {
  return {
    // node-ical drops the `X-` of an extension property.
    title: readLocalizedText(event.summary, event['RAWI-SUMMARY-AR'], MAX_TITLE_LENGTH),
    description: readLocalizedText(
      event.description,
      event['RAWI-DESCRIPTION-AR'],
      MAX_DESCRIPTION_LENGTH,
    ),
    location: readText(event.location, MAX_TITLE_LENGTH).replace(/\n+/g, ', '),
    position: readPosition(event),
    httpsUrl: readHttpsUrl(event),
  };
}
