import { joinDetails } from './bidirectionalText';
import { setLanguage } from './formatMessage';

test.each([
  ['en', 'Rome · \u2068روما\u2069'],
  ['ar', '\u2068Rome\u2069 · روما'],
])('in %s, only the part in the other script is isolated', (language, expectedText) => {
  setLanguage(language);
  expect(joinDetails(['Rome', null, 'روما'])).toBe(expectedText);
});
