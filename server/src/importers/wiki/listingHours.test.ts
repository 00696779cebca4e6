import fc from 'fast-check';
import { expect, test } from 'vitest';

import { convertListingHours } from './listingHours';
import { isValidOpeningHours } from '../../opening-hours/schedule';

test.each([
  ['Daily 9:00 – 17:00 (last entry 16:30)', '09:00-17:00'],
  [
    'M-F 11:00-14:00, 18:00-22:00; Sa Su 18:00-02:00',
    'Mo-Fr 11:00-14:00,18:00-22:00; Sa,Su 18:00-02:00',
  ],
  ['Tuesday to Sunday 9:30AM-5PM', 'Tu-Su 09:30-17:00'],
  ['noon-midnight, closed Mondays', '12:00-00:00; Mo off'],
  ['Mar-Oct: daily 08:00-19:00; Nov-Feb: 09:00-16:00', 'Mar-Oct 08:00-19:00; Nov-Feb 09:00-16:00'],
  ['10:00-18:00; Jul Aug 10:00-20:00; Dec 25 off', '10:00-18:00; Jul,Aug 10:00-20:00; Dec 25 off'],
  ['24 hr', '00:00-24:00'],
])('converts %j', (text, expectedHours) => {
  expect(convertListingHours(text)).toBe(expectedHours);
});

test.each([
  '09:00 to sunset',
  '10:00-18:00 during exhibitions',
  'Daily 09:00-16:00 (varies)',
  '9:00-5:00',
  '09:00-05:00',
  '9-5PM',
  '09:00-17:00 M-F, Su off',
  'Sa Su 12:00-14:00, Th-M 19:30-22:00',
  'Mar-Nov 08:30-17:00; Dec-Mar 09:00-16:30',
  'Apr-Oct 09:00-19:00; Nov-Mar 09:00-16:00, closed M',
  'Tu-Su 18:00-23:00, closed first Sun of the month',
  'closed in August',
])('leaves %j as text', (text) => {
  expect(convertListingHours(text)).toBeUndefined();
});

test('returns only valid opening_hours values', () => {
  const tokens = fc.constantFrom(
    'M-F ',
    'Sa ',
    'Apr-Oct: ',
    'Dec 25 ',
    '09:00-17:00',
    '7PM-1AM',
    'off',
    'closed ',
    '; ',
    ', ',
  );
  const property = fc.property(fc.string({ unit: tokens, maxLength: 6 }), (text) => {
    const hours = convertListingHours(text);
    fc.pre(hours !== undefined);
    expect(isValidOpeningHours(hours)).toBe(true);
  });
  fc.assert(property, { seed: 44, numRuns: 200 });
});
