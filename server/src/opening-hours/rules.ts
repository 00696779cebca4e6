import { LRUCache } from 'lru-cache';
import OpeningHours from 'opening_hours';

import { parseTimeSpans, TIME_SPANS_SOURCE, type TimeSpan } from './timeSpans';

/** One rule of an OpenStreetMap `opening_hours` value, such as `Apr-Oct Tu-Su 10:00-18:00`. */
export type Rule = {
  /** The separator before the rule: `;` overrides, `,` adds and `||` is a fallback. */
  separator: string;
  /** The dates and weekdays that the rule applies to; empty for every day. */
  daySelector: string;
  timeSpans: TimeSpan[];
  state: 'open' | 'closed' | 'unknown';
};

const MAX_VALUE_LENGTH = 1000;
const MAX_CACHED_VALUE_COUNT = 20_000;

const COMMENT_PATTERN = /"[^"]*"/g;

/** A comma separates rules only between the end of a rule and a day selector. */
const SEPARATOR_PATTERN =
  / ?(;|\|\||(?<=:\d\d|24\/7|[+)"]|sunrise|sunset|dawn|dusk),(?= ?(?:[A-Z"]|week|easter|\d{4}))|(?<=off|closed|open|unknown|"),) ?/;

const RULE_PATTERN = new RegExp(
  `^(?<daySelector>[^"]*?):? ?(?<timeSpans>${TIME_SPANS_SOURCE})?` +
    ' ?(?<keyword>open|off|closed|unknown)? ?(?<comment>"")?$',
);

const WEEKDAY_SOURCE = '(?:Mo|Tu|We|Th|Fr|Sa|Su)';
const WEEKDAY_ITEM_SOURCE = `(?:${WEEKDAY_SOURCE}(?:-${WEEKDAY_SOURCE})?|PH|SH)`;
export const WEEKDAY_LIST_SOURCE = `${WEEKDAY_ITEM_SOURCE}(?:,${WEEKDAY_ITEM_SOURCE})*`;
const WEEKLY_SELECTOR_PATTERN = new RegExp(`^(?:${WEEKDAY_LIST_SOURCE})?$`);

/** Matches the first rule of `Mo-Fr 08:00-19:00 Sa 09:00-13:00`. */
const UNTERMINATED_RULE_PATTERN = new RegExp(
  String.raw`${WEEKDAY_LIST_SOURCE} [\d:,-]+\d(?= ${WEEKDAY_LIST_SOURCE} (?:\d|off|closed))`,
  'g',
);

/** Matches `9-5` and `10:00-6:00`, which can mean either the afternoon or the next morning. */
const TWELVE_HOUR_SPAN_PATTERN =
  /(?<![\d:.])(0?\d|1[0-2])(?:[:.]\d\d)? ?[-–] ?([1-9])(?:[:.]\d\d)?(?![\d:.\]]| ?[ap]\.?m)/gi;

function hasAmbiguousClockTime(value: string): boolean {
  return [...value.matchAll(TWELVE_HOUR_SPAN_PATTERN)].some(
    ([, startHour, endHour]) => Number(endHour) <= Number(startHour),
  );
}

function getState({ keyword, timeSpans, comment }: Record<string, string>): Rule['state'] {
  if (keyword === 'off' || keyword === 'closed') return 'closed';
  // The syntax reads days without times as open around the clock, which mappers rarely mean.
  if (!timeSpans || keyword === 'unknown') return 'unknown';
  return comment && keyword !== 'open' ? 'unknown' : 'open';
}

/** Splits a value in canonical syntax. Returns no rules for any other value. */
function splitRules(value: string): Rule[] {
  const parts = [';', ...value.replace(COMMENT_PATTERN, '""').split(SEPARATOR_PATTERN)];
  const rules: Rule[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    if (parts[index + 1] === '') continue;
    const fields = RULE_PATTERN.exec(parts[index + 1])?.groups;
    if (!fields || /\d:\d|sun|dawn|dusk/.test(fields.daySelector)) return [];
    rules.push({
      separator: parts[index],
      daySelector: fields.daySelector,
      timeSpans: fields.timeSpans ? parseTimeSpans(fields.timeSpans) : [],
      state: getState(fields),
    });
  }
  return rules;
}

function readRules(value: string): Rule[] {
  // The library reads `except` as `off`, which closes the days before it, not those after it.
  if (hasAmbiguousClockTime(value) || /except/i.test(value.replace(COMMENT_PATTERN, ''))) return [];
  // Most values are canonical weekly hours, which can skip the library's slow normalization.
  const rules = splitRules(value);
  const isWeekly = rules.every(({ daySelector }) => WEEKLY_SELECTOR_PATTERN.test(daySelector));
  if (rules.length > 0 && isWeekly) return rules;
  try {
    // A null location selects a default one that has holidays, so that PH and SH parse.
    return splitRules(new OpeningHours(value, null).prettifyValue());
  } catch {
    return [];
  }
}

const rulesByValue = new LRUCache<string, Rule[]>({
  max: MAX_CACHED_VALUE_COUNT,
  memoMethod: (value) => readRules(value.replace(UNTERMINATED_RULE_PATTERN, '$&;')),
});

/** Returns the rules of an `opening_hours` value, or none if it is unreadable. */
export function parseRules(value: string): Rule[] {
  return value.length > MAX_VALUE_LENGTH ? [] : rulesByValue.memo(value);
}
