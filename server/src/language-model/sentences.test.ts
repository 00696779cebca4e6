import fc from 'fast-check';
import { expect, test } from 'vitest';

import { groupSentences, splitSentences, truncateAtSentence } from './sentences';

const textArbitrary = fc.lorem({ mode: 'sentences', maxCount: 12 });
const lengthArbitrary = fc.integer({ min: 1, max: 300 });

test('does not end a sentence at a title', () => {
  expect(splitSentences('This is St. Peter. Look up.')).toEqual([
    'This is St. Peter. ',
    'Look up.',
  ]);
});

test('ends a sentence at an Arabic question mark', () => {
  expect(splitSentences('من بناه؟ لا أحد يعرف.')).toHaveLength(2);
});

test('grouping loses no text', () => {
  fc.assert(
    fc.property(textArbitrary, lengthArbitrary, (text, maxLength) => {
      expect(groupSentences(text, maxLength).join(' ')).toBe(text);
    }),
    { seed: 1 },
  );
});

test('truncation never exceeds the length', () => {
  fc.assert(
    fc.property(textArbitrary, lengthArbitrary, (text, maxLength) => {
      expect(truncateAtSentence(text, maxLength).length).toBeLessThanOrEqual(maxLength);
    }),
    { seed: 1 },
  );
});

test('truncates after the last sentence that fits', () => {
  expect(truncateAtSentence('One. Two. Three is longer.', 15)).toBe('One. Two.');
});
