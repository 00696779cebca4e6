import { setLanguage } from '@/i18n/formatMessage';

import { listMonthWeeks } from './calendar';

test('the weeks hold each day of the month once', () => {
  const days = listMonthWeeks(new Date(2028, 1, 10))
    .flat()
    .filter((date) => date.getMonth() === 1);
  expect(days.map((date) => date.getDate())).toEqual(
    Array.from({ length: 29 }, (_day, index) => index + 1),
  );
});

test.each([
  ['en', 1],
  ['ar', 6],
])('in %s a week starts on day %i', (language, expectedDay) => {
  setLanguage(language);
  expect(listMonthWeeks(new Date(2027, 0, 13))[0][0].getDay()).toBe(expectedDay);
});
