import { LRUCache } from 'lru-cache';
import OpeningHours from 'opening_hours';

const selectorByKey = new LRUCache<string, OpeningHours>({ max: 1000 });
const isMatchByKey = new LRUCache<string, boolean>({ max: 50_000 });

function parseSelector(daySelector: string, countryCode: string): OpeningHours {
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

function hasPublicHolidays(countryCode: string): boolean {
  try {
    return Boolean(parseSelector('PH', countryCode));
  } catch {
    return false;
  }
}

const hasPublicHolidaysByCountry = new LRUCache<string, boolean>({
  max: 300,
  memoMethod: hasPublicHolidays,
});

function evaluateSelector(daySelector: string, countryCode: string, epochDay: number): boolean {
  // School holidays differ by region, which a place does not have.
  const usesPublicHolidays =
    daySelector.includes('PH') && hasPublicHolidaysByCountry.memo(countryCode);
  const unknownHoliday = usesPublicHolidays ? 'SH' : '[PS]H';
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
