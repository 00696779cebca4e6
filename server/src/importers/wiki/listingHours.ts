const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const WEEKDAY_WORD_PATTERN =
  /\b(mo?|tu|we?|th|fr?|sa|su|mon|tues?|wed|thur?s?|fri|sat|sun|(mon|tues|wednes|thurs|fri|satur|sun)days?)\b/g;
const MONTH_WORD_PATTERN =
  /\b(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)\b/g;
/** Wording that does not change when a place is open. */
const FILLER_PATTERN =
  /\((last (entry|entrance|admission|order)s?( at)?|entry until) [\d:apm ]+\)|\b(open|daily|every day|from)\b/g;
const TWELVE_HOUR_TIME = String.raw`\b(1[0-2]|0?[1-9])(?::([0-5]\d))? ?([ap])m`;
const TWELVE_HOUR_SPAN_PATTERN = new RegExp(`(?<!:)${TWELVE_HOUR_TIME}-${TWELVE_HOUR_TIME}`, 'g');

function createListPattern(item: string): string {
  return `${item}(?:-${item})?(?: ${item}(?:-${item})?)*`;
}

const TIME = String.raw`(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)`;
const WEEKDAY_LIST = createListPattern(`(?:${WEEKDAYS.join('|')})`);
const MONTH_LIST = createListPattern(`(?:${MONTHS.join('|')})`);
const DATE_LIST = createListPattern(`(?:${MONTHS.join('|')}) [0-3]\\d`);
const OPEN_RULE_PATTERN = new RegExp(
  `(?:(${MONTH_LIST}) )?(?:(${WEEKDAY_LIST}) )?(${TIME}-${TIME}(?: ${TIME}-${TIME})*)`,
  'g',
);
const CLOSED_SELECTOR = `(${WEEKDAY_LIST}|${DATE_LIST}|${MONTH_LIST})`;
const CLOSED_RULE_PATTERN = new RegExp(
  `(?<=^|; ?)${CLOSED_SELECTOR} (?:off|closed)|closed (?:on |in )?${CLOSED_SELECTOR}(?= ?;|$)`,
  'g',
);

const MAX_HOURS_LENGTH = 200;
/** A span that ends before it starts crosses midnight only if it ends by this time. */
const LATEST_OVERNIGHT_CLOSE = '07:00';

type OpenRule = { months?: string; weekdays?: string; spans: string };

function formatTwelveHourTime([hour, minute = '00', period]: string[]): string {
  return `${String((Number(hour) % 12) + (period === 'p' ? 12 : 0)).padStart(2, '0')}:${minute}`;
}

function findAbbreviation(abbreviations: string[], word: string): string {
  const prefix = word.slice(0, abbreviations[0].length);
  return abbreviations.find((candidate) => candidate.toLowerCase().startsWith(prefix)) ?? word;
}

/** Rewrites names and times in `opening_hours` spelling, with single spaces between list items. */
function normalizeHours(text: string): string {
  return (
    text
      .toLowerCase()
      .replace(FILLER_PATTERN, ' ')
      .replace(/ ?[-–—−]+ ?| to /g, '-')
      .replace(/\bnoon\b/g, '12pm')
      .replace(/\bmidnight\b/g, '12am')
      .replace(TWELVE_HOUR_SPAN_PATTERN, (_span, ...groups: string[]) =>
        [groups.slice(0, 3), groups.slice(3, 6)].map(formatTwelveHourTime).join('-'),
      )
      .replace(/\b24 ?(hr|hrs|hours)\b|\b24\/7\b|\balways\b/g, '00:00-24:00')
      // Only an opening time is padded: the end of "9:00-5:00" may mean 17:00.
      .replace(/\b\d:\d\d-/g, '0$&')
      .replace(WEEKDAY_WORD_PATTERN, (word) => findAbbreviation(WEEKDAYS, word))
      .replace(MONTH_WORD_PATTERN, (word) => findAbbreviation(MONTHS, word))
      .replace(/(?:[\s,&]|\band\b|:(?!\d)|\.$)+/g, ' ')
      .trim()
  );
}

/** Returns the `names` that `selector`, such as `Fr-Mo We`, covers; with no selector, all. */
function expandSelector(selector: string | undefined, names: string[]): string[] {
  if (!selector) return names;
  const cycle = [...names, ...names];
  return selector.split(' ').flatMap((range) => {
    const [first, last = first] = range.split('-');
    const firstIndex = cycle.indexOf(first);
    return cycle.slice(firstIndex, cycle.indexOf(last, firstIndex) + 1);
  });
}

function hasDoubtfulSpan({ spans }: OpenRule): boolean {
  return spans.split(' ').some((span) => {
    const [open, close] = span.split('-');
    return close <= open && (close > LATEST_OVERNIGHT_CLOSE || (open < '11:00' && close > '03:00'));
  });
}

/** Where two rules cover one day, the text does not say whether they add up or one replaces the other. */
function areRulesAmbiguous(rules: OpenRule[]): boolean {
  const [firstRule, ...laterRules] = rules;
  const isSeasonalOverride =
    !firstRule.months &&
    !firstRule.weekdays &&
    laterRules.every((rule) => rule.months && !rule.weekdays);
  const coveredDays = (isSeasonalOverride ? laterRules : rules).flatMap((rule) =>
    expandSelector(rule.months, MONTHS).flatMap((month) =>
      expandSelector(rule.weekdays, WEEKDAYS).map((weekday) => month + weekday),
    ),
  );
  return new Set(coveredDays).size < coveredDays.length;
}

function formatList(list: string): string {
  return list.replace(/ (?!\d\d(?!:))/g, ',');
}

/**
 * Converts a listing's free-text hours to OpenStreetMap's `opening_hours` syntax. Returns undefined
 * unless every word is understood and the text has one reading.
 */
export function convertListingHours(text: string): string | undefined {
  if (text.length > MAX_HOURS_LENGTH) return undefined;
  const openRules: OpenRule[] = [];
  const closedSelectors: string[] = [];
  const remainder = normalizeHours(text)
    .replace(CLOSED_RULE_PATTERN, (_rule, selectorBefore, selectorAfter) => {
      closedSelectors.push(selectorBefore ?? selectorAfter);
      return ';';
    })
    .replace(OPEN_RULE_PATTERN, (_rule, months, weekdays, spans) => {
      openRules.push({ months, weekdays, spans });
      return '';
    });
  if (/[^; ]/.test(remainder) || openRules.length === 0) return undefined;
  if (openRules.some(hasDoubtfulSpan) || areRulesAmbiguous(openRules)) return undefined;

  // Beside seasonal rules, weekdays without months may belong to the last season or to the year.
  const hasUnscopedWeekdays =
    openRules.some((rule) => rule.weekdays && !rule.months) ||
    closedSelectors.some((selector) => WEEKDAYS.includes(selector.slice(0, 2)));
  if (hasUnscopedWeekdays && openRules.some((rule) => rule.months)) return undefined;

  return [
    ...openRules.map(({ months = '', weekdays = '', spans }) =>
      [months, weekdays, spans].filter(Boolean).map(formatList).join(' '),
    ),
    ...closedSelectors.map((selector) => `${formatList(selector)} off`),
  ].join('; ');
}
