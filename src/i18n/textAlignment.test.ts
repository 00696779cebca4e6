import { setLanguage } from './formatMessage';
import { getTextAlignment } from './textAlignment';

test.each([
  ['en', 'A museum of cars.', 'start'],
  ['en', 'متحف للسيارات.', 'end'],
  ['ar', 'A museum of cars.', 'end'],
  ['ar', 'Monaco مدينة على البحر.', 'start'],
])('in %s, %j is aligned to the %s', (language, text, expectedAlignment) => {
  setLanguage(language);
  expect(getTextAlignment(text)).toBe(expectedAlignment);
});
