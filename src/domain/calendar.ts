import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { getLanguage } from '@/i18n/formatMessage';

/** Monday and Saturday. */
const FIRST_WEEKDAYS = { en: 1, ar: 6 } as const;

/** Returns the whole weeks that cover the month of `date`, each as its seven days. */
export function listMonthWeeks(date: Date): Date[][] {
  const weekStarts = eachWeekOfInterval(
    { start: startOfMonth(date), end: endOfMonth(date) },
    { weekStartsOn: FIRST_WEEKDAYS[getLanguage()] },
  );
  return weekStarts.map((weekStart) =>
    Array.from({ length: daysInWeek }, (_day, dayIndex) => addDays(weekStart, dayIndex)),
  );
}
