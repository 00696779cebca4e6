import { LRUCache } from 'lru-cache';
import OpeningHours from 'opening_hours';

type DayMatcher = (epochDay: number) => boolean | undefined;

const matcherByKey = new LRUCache<string, DayMatcher>({ max: 1000 });
const isMatchByKey = new LRUCache<string, boolean>({ max: 50_000 });

/** The matcher returns undefined where the library lacks the holidays of the country or year. */
function createMatcher(daySelector: string, countryCode: string): DayMatcher {
  // The coordinates serve only sun times, which no day selector has.
  const address = { country_code: countryCode.toLowerCase(), state: '' };
  let openingHours: OpeningHours;
  try {
    openingHours = new OpeningHours(`${daySelector} 00:00-24:00`, { lat: 0, lon: 0, address });
  } catch {
    return () => undefined;
  }
  return (epochDay) => {
    try {
      // The library reads dates in the process's time zone. No clock change skips noon.
      return openingHours.getState(new Date(1970, 0, 1 + epochDay, 12));
    } catch {
      return undefined;
    }
  };
}

function getMatcher(daySelector: string, countryCode: string): DayMatcher {
  const key = `${countryCode} ${daySelector}`;
  const matcher = matcherByKey.get(key) ?? createMatcher(daySelector, countryCode);
  matcherByKey.set(key, matcher);
  return matcher;
}

/**
 * Returns whether a selector such as `Oct 25-Feb 28` or `Su,PH` includes `epochDay`. Where school
 * or public holidays are not known, no day is one.
 */
export function matchesDay(daySelector: string, countryCode: string, epochDay: number): boolean {
  if (daySelector === '') return true;
  const key = `${epochDay} ${countryCode} ${daySelector}`;
  const isMatch =
    isMatchByKey.get(key) ??
    getMatcher(daySelector, countryCode)(epochDay) ??
    getMatcher(daySelector.replace(/SH,|,SH/g, ''), countryCode)(epochDay) ??
    getMatcher(daySelector.replace(/[PS]H,|,[PS]H/g, ''), countryCode)(epochDay) ??
    false;
  isMatchByKey.set(key, isMatch);
  return isMatch;
}
