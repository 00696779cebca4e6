import { matchesDay } from './daySelectors';
import { parseRules, type Rule, WEEKDAY_LIST_SOURCE } from './rules';
import { type MinuteRange, resolveTimeSpan } from './timeSpans';
import type { PlaceRow } from '../places/placeTables';

export type PlaceWithHours = Pick<
  PlaceRow,
  'opening_hours' | 'time_zone' | 'country_code' | 'lat' | 'lng'
>;

export type DayHours = {
  /** The sorted, disjoint ranges that start on the day. The next day's rules never cut them. */
  ranges: MinuteRange[];
  /** Whether the place may also be open outside `ranges`. */
  isUnknown: boolean;
};

const CLOSED_DAY: DayHours = { ranges: [], isUnknown: false };
const UNKNOWN_DAY: DayHours = { ranges: [], isUnknown: true };

const SEASON_PATTERN = /Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|easter|week|\d{4}/;
const TRAILING_WEEKDAYS_PATTERN = new RegExp(`:? ${WEEKDAY_LIST_SOURCE}$`);
const HOLIDAYS_ONLY_PATTERN = /^[PS]H(,[PS]H)?( |$)/;

export function mergeRanges(ranges: MinuteRange[]): MinuteRange[] {
  const mergedRanges: MinuteRange[] = [];
  for (const { start, end } of ranges.toSorted((first, second) => first.start - second.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, end);
    } else if (start < end) {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}

function subtractRange(ranges: MinuteRange[], closedRange: MinuteRange): MinuteRange[] {
  return ranges
    .flatMap(({ start, end }) => [
      { start, end: Math.min(end, closedRange.start) },
      { start: Math.max(start, closedRange.end), end },
    ])
    .filter(({ start, end }) => start < end);
}

function applyRule(day: DayHours, rule: Rule, place: PlaceWithHours, epochDay: number): DayHours {
  const ranges = rule.timeSpans.flatMap((span) => resolveTimeSpan(span, place, epochDay) ?? []);
  if (rule.state === 'unknown') return { ...day, isUnknown: true };
  if (rule.state === 'closed') {
    if (rule.timeSpans.length === 0) return CLOSED_DAY;
    return { ...day, ranges: ranges.reduce(subtractRange, day.ranges) };
  }
  const hasUnknownEnd =
    ranges.length < rule.timeSpans.length || rule.timeSpans.some((span) => span.isOpenEnded);
  return {
    ranges: mergeRanges([...day.ranges, ...ranges]),
    isUnknown: day.isUnknown || hasUnknownEnd,
  };
}

/** A rule for every day does not override one for named days: `Mo 09:00-12:00; 14:00-18:00`. */
function overridesEarlierRules(rule: Rule, previousRule: Rule | undefined): boolean {
  if (rule.separator !== ';' || rule.state === 'closed') return false;
  return rule.daySelector !== '' || (rule.state === 'open' && previousRule?.daySelector === '');
}

/** Returns whether `rule` gives hours for the time of year of `epochDay`, on whatever weekdays. */
function coversSeason(
  { daySelector, state }: Rule,
  countryCode: string,
  epochDay: number,
): boolean {
  if (state === 'closed' || HOLIDAYS_ONLY_PATTERN.test(daySelector)) return false;
  if (!SEASON_PATTERN.test(daySelector)) return true;
  return matchesDay(daySelector.replace(TRAILING_WEEKDAYS_PATTERN, ''), countryCode, epochDay);
}

/** Returns the hours of `place` on the local date `epochDay`. */
export function resolveDayHours(place: PlaceWithHours, epochDay: number): DayHours {
  const rules = place.opening_hours ? parseRules(place.opening_hours) : [];
  let day: DayHours | undefined;
  for (const [index, rule] of rules.entries()) {
    if (!matchesDay(rule.daySelector, place.country_code, epochDay)) continue;
    if (rule.separator === '||' && day && (day.ranges.length > 0 || day.isUnknown)) continue;
    const baseDay = !day || overridesEarlierRules(rule, rules[index - 1]) ? CLOSED_DAY : day;
    day = applyRule(baseDay, rule, place, epochDay);
  }
  if (day) return day;
  // A gap between seasons is more often an omission than a closure.
  const isInSeason = rules.some((rule) => coversSeason(rule, place.country_code, epochDay));
  return isInSeason ? CLOSED_DAY : UNKNOWN_DAY;
}
