import { expect, test } from 'vitest';

import { selectSourceText } from './storySource';

const ARABIC_TEXT = 'مدرج روماني قديم.';

test('prefers source text in the requested language', () => {
  const place = { story_source: { en: 'An ancient Roman arena.', ar: ARABIC_TEXT } };
  expect(selectSourceText(place, 'ar')).toBe(ARABIC_TEXT);
});

test('takes the other language when it says much more', () => {
  const englishText = 'An ancient Roman arena that held fifty thousand people.';
  const place = { story_source: { en: englishText, ar: ARABIC_TEXT } };
  expect(selectSourceText(place, 'ar')).toBe(englishText);
});
