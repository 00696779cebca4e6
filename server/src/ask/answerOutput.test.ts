import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseAnswerOutput } from './answerOutput';

test.each([
  ['prose', 'Try Tazza.'],
  ['prose after reasoning', '<think>Which {one}?</think>Try Tazza.'],
  ['references of the wrong type', '{"text": "Try Tazza.", "placeRefs": "a"}'],
  ['another field name', '{"answer": "Try Tazza."}'],
  ['invalid JSON', '{"text": "Try Tazza.", "placeRefs": [a]}'],
])('reads %s as plain text with no references', (_name, text) => {
  expect(parseAnswerOutput({ text, isTruncated: false })).toEqual({
    text: 'Try Tazza.',
    placeRefs: [],
  });
});

test.each(['', '{}', '["a", "b"]', "{'text': 'a'}", '{"error": "a"}', '<html>a</html>', '!!!'])(
  'rejects %j',
  (text) => {
    expect(() => parseAnswerOutput({ text, isTruncated: false })).toThrow('no readable answer');
  },
);

test('JSON that is cut anywhere after its first sentence gives whole sentences', () => {
  const sentences = ['Try "Tazza".', ' It is open.', '\nجرّب القهوة.'];
  const json = JSON.stringify({ text: sentences.join(''), placeRefs: ['a'] });
  const expectedTexts = [1, 2, 3].map((count) => sentences.slice(0, count).join(''));
  fc.assert(
    fc.property(fc.integer({ min: json.indexOf(' It'), max: json.length - 1 }), (length) => {
      const output = parseAnswerOutput({ text: json.slice(0, length), isTruncated: true });
      expect(expectedTexts).toContain(output.text);
    }),
    { seed: 1 },
  );
});
