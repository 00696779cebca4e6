import { LRUCache } from 'lru-cache';
import OpeningHours from 'opening_hours';

/** The library exports no such list, and prints to stderr when it is given any other country. */
export const PUBLIC_HOLIDAY_COUNTRY_CODES = `
  AR AT AU BE BG BR BY CA CH CI CN CZ DE DK EE ES FI FR GE GG GI GR HR HU IE IM IT JE JP
  LT LU LV MC MD MT MX NA NF NL NO NZ PL PM PT RO RS RU SE SI SJ SK SM UA US VN XA ZA
`
  .trim()
  .split(/\s+/);

const selectorByKey = new LRUCache<string, OpeningHours>({ max: 1000 });
const isMatchByKey = new LRUCache<string, boolean>({ max: 50_000 });

export function parseSelector(daySelector: string, countryCode: string): OpeningHours {
  const key = `${countryCode} ${daySelector}`;
  // The coordinates serve only sun times, which no day selector has.
  const location = {
    lat: 0,
    lon: 0,
    address: { country_code: countryCode.toLowerCase(), state: '' },
  };
  const selector =
    selectorByKey.get(key) ?? new OpeningHours(`${daySelector} 00:00-24:00`, location);
  selectorByKey.set(key, selector);
  return selector;
}

function evaluateSelector(daySelector: string, countryCode: string, epochDay: number): boolean {
  // School holidays differ by region, which a place does not have.
  const unknownHoliday = PUBLIC_HOLIDAY_COUNTRY_CODES.includes(countryCode) ? 'SH' : '[PS]H';
  const knownDays = daySelector.replace(
    new RegExp(`${unknownHoliday},|,${unknownHoliday}`, 'g'),
    '',
  );
  if (new RegExp(unknownHoliday).test(knownDays)) return false;
  try {
    // The library reads dates in the process's time zone. No clock change skips noon.
    return parseSelector(knownDays, countryCode).getState(new Date(1970, 0, 1 + epochDay, 12));
  } catch {
    // The library parses some selectors that it cannot evaluate on every date.
    return false;
  }
}

/**
 * Returns whether a selector such as `Oct 25-Feb 28` or `Su,PH` includes `epochDay`. Where the
 * holidays are not known, no day is one.
 */
export function matchesDay(daySelector: string, countryCode: string, epochDay: number): boolean {
  if (daySelector === '') return true;
  const key = `${epochDay} ${countryCode} ${daySelector}`;
  let isMatch = isMatchByKey.get(key);
  if (isMatch === undefined) {
    isMatch = evaluateSelector(daySelector, countryCode, epochDay);
    isMatchByKey.set(key, isMatch);
  }
  return isMatch;
}
