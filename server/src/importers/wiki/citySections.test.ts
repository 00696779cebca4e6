import { expect, test } from 'vitest';

import { createCitySections } from './citySections';
import { splitSections } from './sections';

function createSections(lines, language = 'en') {
  return createCitySections(splitSections(lines.join('\n')), language);
}

test('maps wiki headings to the four kinds and omits the rest', () => {
  const sections = createSections([
    'A port city.',
    '==Understand==',
    'Life is slow.',
    '=== History ===',
    'Traders founded it.',
    '==Sleep==',
    'Hotels abound.',
    '==Stay safe==',
    'Mind your bag.',
  ]);
  expect(sections.map(({ kind, paragraphs }) => [kind, ...paragraphs])).toEqual([
    ['overview', 'A port city.'],
    ['history', 'Traders founded it.'],
    ['culture', 'Life is slow.'],
    ['practical', 'Mind your bag.'],
  ]);
});

test('labels the text of a subsection with its heading', () => {
  const [section] = createSections(['==Get around==', '===By bus===', 'Pay on board.']);
  expect(section.paragraphs).toEqual(['By bus: Pay on board.']);
});

test('limits the length of a section', () => {
  const [section] = createSections(['==History==', 'Another century passed. '.repeat(500)]);
  expect(section.paragraphs.join('').length).toBeLessThanOrEqual(2000);
});

test('reads Arabic headings', () => {
  expect(createSections(['== تاريخ المدينة ==', 'أسسها التجار.'], 'ar')).toEqual([
    { kind: 'history', title: 'التاريخ', paragraphs: ['أسسها التجار.'] },
  ]);
});
