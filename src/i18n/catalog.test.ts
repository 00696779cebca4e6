import { getCatalog } from './catalog';
import { formatMessage, setLanguage } from './formatMessage';

/** Replaces each message with the names of its placeholders. */
function listPlaceholders(messages) {
  if (typeof messages === 'string') return (messages.match(/%\{\w+\}/g) ?? []).toSorted();
  if (messages.one) return listPlaceholders(messages.other);
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test('each message has the same placeholders in both languages', () => {
  expect(listPlaceholders(getCatalog('ar'))).toEqual(listPlaceholders(getCatalog('en')));
});

test.each([
  [0, 'لا أماكن'],
  [1, 'مكان واحد'],
  [2, 'مكانان'],
  [3, '3 أماكن'],
  [11, '11 مكانًا'],
  [100, '100 مكان'],
])('the Arabic plural of %i is %s', (count, expectedText) => {
  setLanguage('ar');
  expect(formatMessage('common.placeCount', { count })).toBe(expectedText);
});
