import { LRUCache } from 'lru-cache';
import wtf from 'wtf_wikipedia';

import { replaceTemplates, type Template } from './templates';

/** Stands for a template whose text is unknown, so that the sentence around it can be dropped. */
export const UNKNOWN_TEXT = '\ufffc';

const MAX_NESTING_DEPTH = 5;
/** A longer template is a box or a table, not a phrase. */
const MAX_INLINE_TEMPLATE_LENGTH = 300;

/** Footnotes, maintenance tags, icons and boxes: the sentence around them is complete. */
const OMITTED_TEMPLATE_PATTERN =
  /^(cite |citation|cn$|fact$|sfn|harv|efn|refn?$|rp?$|#tag|dead link|clarif|when$|who$|by whom|better source|failed verif|update|anchor|rint$|flag$|flagicon|infobox|\w*quote|\w*box$|استشهاد|بحاجة|حقيقة|وصلة مكسورة)/;

/** Wikivoyage names a price template by its ISO 4217 code: `eur` gives `€`. */
const CURRENCY_PREFIXES = new Map(
  Intl.supportedValuesOf('currency').map((currency) => [
    currency.toLowerCase(),
    new Intl.NumberFormat('en', { style: 'currency', currency }).format(0).replace(/[\d.]+$/, ''),
  ]),
);
const LISTING_TEMPLATE_PATTERN = /^(see|do|buy|eat|drink|sleep|go|listing|marker)$/;

/** Wikivoyage's unit templates, and the unit codes of `convert` that are not their own symbols. */
const UNIT_SYMBOLS = new Map(
  Object.entries({
    m: ' m',
    km: ' km',
    mm: ' mm',
    cm: ' cm',
    ft: ' ft',
    mi: ' mi',
    mile: ' mi',
    kg: ' kg',
    ha: ' ha',
    kmh: ' km/h',
    mph: ' mph',
    m2: ' m²',
    km2: ' km²',
    m3: ' m³',
    sqft: ' sq ft',
    sqmi: ' sq mi',
    c: '°C',
    celsius: '°C',
    f: '°F',
    fahrenheit: '°F',
  }),
);

/** `values` is `10|km|mi` or `10|to|20|km|mi`. */
function formatMeasurement(values: string[]): string {
  const unitIndex = /^\d/.test(values[2]) && /^(to|and|or|by|x|[-–×])/.test(values[1]) ? 3 : 1;
  const unit = values[unitIndex] ?? '';
  const amount = values
    .slice(0, unitIndex)
    .join(' ')
    .replace('(-)', '')
    .replace(/ [-–] /, '–');
  const isTemperature = unit === 'C' || unit === 'F';
  return amount + (UNIT_SYMBOLS.get(isTemperature ? unit.toLowerCase() : unit) ?? ` ${unit}`);
}

/** Arabic Wikipedia gives a foreign spelling after a name through one template per language. */
function isArabicGloss({ name, values: [value = ''] }: Template): boolean {
  return /^\p{Script=Arabic}/u.test(name) && /(?!\p{Script=Arabic})\p{L}{3}/u.test(value);
}

/** Returns the wikitext of a template that wtf_wikipedia drops or misreads. */
function renderKnownTemplate(template: Template): string | undefined {
  const { name, values, parameters } = template;
  if (OMITTED_TEMPLATE_PATTERN.test(name) || isArabicGloss(template)) return '';
  if (LISTING_TEMPLATE_PATTERN.test(name)) return parameters.get('name') || UNKNOWN_TEXT;
  if (values.length === 0) return undefined;
  if (CURRENCY_PREFIXES.has(name)) {
    const isRange = /^\d/.test(values[1]);
    return CURRENCY_PREFIXES.get(name) + values.filter(Boolean).join(isRange ? '–' : ' ');
  }
  if (UNIT_SYMBOLS.has(name)) return formatMeasurement([values[0], name]);
  if (name === 'convert' || name === 'cvt') return formatMeasurement(values);
  if (['iata', 'station', 'phone', 'nowrap'].includes(name)) return values[0];
  return name === 'lang' || name === 'langx' ? values[1] : undefined;
}

/** For missing parameters, wtf_wikipedia throws or prints a JavaScript value. */
function renderWithLibrary(source: string): string {
  try {
    // The bars keep the spaces that a template such as `snd` puts around its text.
    const text = /^¦(.+)¦$/.exec(wtf(`¦${source}¦`).text())?.[1];
    return text && !/undefined|null|NaN|\[object/.test(text) ? text : UNKNOWN_TEXT;
  } catch {
    return UNKNOWN_TEXT;
  }
}

const libraryTextCache = new LRUCache<string, string>({ max: 5000, memoMethod: renderWithLibrary });

/** Replaces each template in `wikitext` with the text that it displays, or with `UNKNOWN_TEXT`. */
export function expandTemplates(wikitext: string, depth = 0): string {
  return replaceTemplates(wikitext, (template, source) => {
    if (depth >= MAX_NESTING_DEPTH) return UNKNOWN_TEXT;
    const knownText = renderKnownTemplate(template);
    if (knownText !== undefined) return expandTemplates(knownText, depth + 1);
    if (source.length > MAX_INLINE_TEMPLATE_LENGTH || source.includes('\n')) return UNKNOWN_TEXT;
    return libraryTextCache.memo(`{{${expandTemplates(source.slice(2, -2), depth + 1)}}}`);
  });
}
