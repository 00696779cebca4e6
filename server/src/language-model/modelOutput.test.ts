import fc from 'fast-check';
import { expect, test } from 'vitest';

import { convertToPlainText, findJsonObject } from './modelOutput';

const WRAPPERS = [
  (json) => json,
  (json) => `\`\`\`json\n${json}\n\`\`\``,
  (json) => `Here is the {requested} JSON:\n${json}\nEnjoy!`,
  (json) => `<think>Perhaps {"text": "draft"}</think>${json}`,
];

test('finds the same object however the model wraps it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.constantFrom(...WRAPPERS), (text, wrapJson) => {
      expect(findJsonObject(wrapJson(JSON.stringify({ text })))).toEqual({ text });
    }),
    { seed: 1 },
  );
});

test.each([
  ['a line break in a string', '{"lines": ["a,]\nb"]}'],
  ['trailing commas', '{"lines": ["a,]\\nb",],\n}'],
])('finds an object with %s', (_name, text) => {
  expect(findJsonObject(text)).toEqual({ lines: ['a,]\nb'] });
});

test.each(['', 'Plain prose.', '{"text": "cut', '<think>{"text": "draft"}'])(
  'finds no object in %j',
  (text) => {
    expect(findJsonObject(text)).toBeUndefined();
  },
);

test.each([
  ['## The **old** arena', 'The old arena'],
  ['- one\n* two', '• one\n• two'],
  ['See [the site](https://example.com) [1].', 'See the site.'],
  ['The <b>old</b> arena<br>Look up', 'The old arena\nLook up'],
  ['a\0b\ud800c', 'abc'],
  ['one\r\ntwo', 'one\ntwo'],
])('converts %j to plain text', (text, expectedText) => {
  expect(convertToPlainText(text)).toBe(expectedText);
});
