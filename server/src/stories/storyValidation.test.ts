import { expect, test } from 'vitest';

import { MAX_PARAGRAPH_LENGTH, MAX_STORY_LENGTH, parseStoryParagraphs } from './storyValidation';

const SOURCE_TEXT = 'An earthquake damaged the arena in 1349. It was restored in 1807–27. '.repeat(
  6,
);

function parseParagraphs(paragraphs, language = 'en', sourceText = SOURCE_TEXT) {
  const completion = { text: JSON.stringify({ paragraphs }), isTruncated: false };
  return parseStoryParagraphs(completion, sourceText, language);
}

test('removes markup and empty paragraphs', () => {
  expect(parseParagraphs(['The **arena** shook.', '', '---'])).toEqual(['The arena shook.']);
});

test('accepts the paragraphs as one string', () => {
  expect(parseParagraphs('It shook.\n\nIt fell.')).toEqual(['It shook.', 'It fell.']);
});

test('splits a long paragraph between sentences', () => {
  const longParagraph = 'The arena shook and the wall fell. '.repeat(20).trim();
  const paragraphs = parseParagraphs([longParagraph]);
  expect(paragraphs).toHaveLength(2);
  expect(paragraphs.join(' ')).toBe(longParagraph);
});

test('splits a long sentence between clauses', () => {
  const longSentence = `${'اهتزت الحلبة وسقط الجدار، '.repeat(25)}ثم هدأت.`;
  expect(parseParagraphs([longSentence], 'ar')).toHaveLength(2);
});

test('shortens a story that exceeds the limit but not its source text', () => {
  const paragraphs = Array(130).fill('The arena shook and the wall fell.');
  const story = parseParagraphs(paragraphs, 'en', SOURCE_TEXT.repeat(10)).join('\n');
  expect(story.length).toBeLessThanOrEqual(MAX_STORY_LENGTH);
});

test('accepts a sourced number without its thousands separator', () => {
  const paragraphs = ['في القاعة 1001 تمثال.'];
  expect(parseParagraphs(paragraphs, 'ar', 'The hall has 1,001 statues.')).toEqual(paragraphs);
});

test('rejects a clause that is too long to be a paragraph', () => {
  const longSentence = 'the arena '.repeat(MAX_PARAGRAPH_LENGTH / 8);
  expect(() => parseParagraphs([longSentence])).toThrow('has a clause of over');
});

test('rejects a long story told from one line of source text', () => {
  const paragraphs = Array(20).fill('The arena shook and the wall fell.');
  expect(() => parseParagraphs(paragraphs, 'en', 'An arena.')).toThrow('longer than its source');
});

test.each([
  ['English', 'ar', 'The arena shook.'],
  ['Arabic', 'en', 'اهتزت الحلبة.'],
  [
    'Italian',
    'en',
    'Prima che sorgesse qui, in questa valle si trovava un lago che apparteneva a Nerone, il quale aveva trasformato il cuore di Roma nel suo palazzo.',
  ],
  ['empty', 'en', ''],
])('rejects %s text when the language is %s', (_name, language, paragraph) => {
  expect(() => parseParagraphs([paragraph], language)).toThrow('is not in');
});

test.each([
  ['en', 'The arena shook in 1348.'],
  ['ar', 'اهتزت الحلبة عام ١٣٤٨.'],
])('rejects a year that the source lacks (%s)', (language, paragraph) => {
  expect(() => parseParagraphs([paragraph], language)).toThrow('has a year');
});

test.each([
  ['a sourced year in Arabic digits', 'ar', 'اهتزت حلبة Colosseo عام ١٣٤٩.'],
  ['the end of a shortened range', 'en', 'The work ended in 1827.'],
  ['a century', 'en', 'It shook in the 1300s.'],
])('accepts %s', (_name, language, paragraph) => {
  expect(parseParagraphs([paragraph], language)).toEqual([paragraph]);
});
