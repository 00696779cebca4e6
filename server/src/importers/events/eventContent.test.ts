import { expect, test } from 'vitest';

import { parseCalendarEvent } from './calendarEvent';
import { readEventContent } from './eventContent';

function readContent(properties) {
  return readEventContent(parseCalendarEvent(`DTSTART:20270305\n${properties}`, 'UTC'));
}

test.each([
  ['http://example.com/tickets', null],
  ['javascript:alert(1)', null],
  ['HTTPS://example.com/tickets', 'https://example.com/tickets'],
])('reads the URL %s as %s', (url, expectedUrl) => {
  expect(readContent(`URL;VALUE=URI:${url}`).httpsUrl).toBe(expectedUrl);
});

test.each([
  [
    '<p>Jazz &amp; <b>blues</b></p><p><a href="https://example.com">More</a></p>',
    'Jazz & blues\n\nMore',
  ],
  ['One<br>two<script>track()</script>', 'One\ntwo'],
  ['Ages <12\\, ask <info@example.com>\\nFree', 'Ages <12, ask <info@example.com>\nFree'],
  ['Rock &#8211; live', 'Rock – live'],
])('converts the description %s to plain text', (description, expectedText) => {
  expect(readContent(`DESCRIPTION:${description}`).description.en).toBe(expectedText);
});

test('reads the Arabic extension properties', () => {
  expect(
    readContent('SUMMARY;LANGUAGE=en:Concert\nX-RAWI-SUMMARY-AR:حفل\nX-RAWI-DESCRIPTION-AR:عود'),
  ).toMatchObject({
    title: { en: 'Concert', ar: 'حفل' },
    description: { ar: 'عود' },
  });
});

test.each(['0;0', '95;12', 'north;east', ';'])('ignores GEO:%s', (value) => {
  expect(readContent(`GEO:${value}`).position).toBeUndefined();
});
