import { isRightToLeftText, splitTextLines } from './textLines';

test.each([
  ['Open until noon', false],
  ['مفتوح حتى الظهر', true],
  ['Oppio Caffè مقهى قريب منك', true],
  ['الحرية is a café near you', false],
  ['1941', false],
])('%s is right-to-left: %s', (text, expected) => {
  expect(isRightToLeftText(text)).toBe(expected);
});

test('lines that start with a bullet become list items', () => {
  expect(splitTextLines('Try these:\n• Pantheon')).toEqual([
    { text: 'Try these:', isListItem: false },
    { text: 'Pantheon', isListItem: true },
  ]);
});

test('blank lines and carriage returns are dropped', () => {
  expect(splitTextLines('One\r\n\r\nTwo').map(({ text }) => text)).toEqual(['One', 'Two']);
});

test.each([
  ['• Oppio مقهى قريب منك', '\u200fOppio مقهى قريب منك'],
  ['• الحرية is near you', '\u200eالحرية is near you'],
])('the mixed line %s takes the direction of the whole text', (text, expectedText) => {
  expect(splitTextLines(text)[0].text).toBe(expectedText);
});
