import fc from 'fast-check';
import { expect, test } from 'vitest';

import { convertToPlainText, truncateParagraphs } from './plainText';

test.each([
  ['{{EUR|10}}', '€10'],
  ['Adults {{JPY|1,500}}, children {{EGP|20-30}}', 'Adults ¥1,500, children EGP 20-30'],
  ['{{nowrap|from {{USD|5}}}}', 'from $5'],
  [
    'It is {{km|3}} away and {{convert|10|to|12|km2|sqmi}} wide.',
    'It is 3 km away and 10 to 12 km² wide.',
  ],
  ['It was built {{circa|1200}}.', 'It was built c. 1200.'],
  ['Start at {{marker|type=go|name=[[Rome/Port|the port]]|lat=1|long=2}}.', 'Start at the port.'],
  [
    "The '''[[Old Town|old]] gate''' has [https://example.com/gate a site].",
    'The old gate has a site.',
  ],
  ['&yen;500&nbsp;&ndash; &#165;800', '¥500 – ¥800'],
  [
    'It is old.<ref name=a>{{cite web|title=A}}</ref><ref name=b/><!-- note --> It is tall.',
    'It is old. It is tall.',
  ],
  ['It is old{{citation needed|date=2020}} and tall.', 'It is old and tall.'],
  ['[[File:A.jpg|thumb|The [[gate]] at night]]It is old.', 'It is old.'],
  ["'''روما''' {{إيطالية|Roma}} هي [[عاصمة]].\n[[تصنيف:مدن]]", 'روما هي عاصمة.'],
])('converts %j', (wikitext, expectedText) => {
  expect(convertToPlainText(wikitext)).toBe(expectedText);
});

test.each([
  ['a sentence with an unknown template', 'It is old. It has {{step count}} steps.'],
  ['a sentence that starts with an unknown template', 'It is old. {{step count}} steps lead up.'],
  ['a parenthesis with an unknown template', 'It ({{IPAc-en|r|oʊ|m}}; {{audio clip}}) is old.'],
  ['a parenthesis that became empty', 'It ({{dead link}}; ) is old.'],
  ['an unlabelled link', 'It is old.[//example.com/source]'],
  ['a sentence with a broken link', 'It is old. It has [two gates.'],
  ['a sentence whose template lacks a parameter', 'It is old. It has {{mv}}. It has {{gaps}}.'],
  ['a banner', '{{pagebanner|A.jpg}}\n{{other banner}} It is old.'],
  ['a list and its introduction', 'It is old. Its parts are:\n* a gate\n* a wall'],
  ['a table', 'It is old.\n{| class="wikitable"\n|-\n| a || b\n|}'],
  ['a reference to the page', 'It is old (see below). Tours are listed below.'],
])('removes %s', (_case, wikitext) => {
  expect(convertToPlainText(wikitext)).toBe('It is old.');
});

test('truncates at a sentence boundary', () => {
  expect(
    truncateParagraphs(
      [
        ['One.', 'Two.'],
        ['Three.', 'Four.'],
      ],
      18,
    ),
  ).toEqual(['One. Two.', 'Three.']);
});

test('returns no markup for any mix of markup tokens', () => {
  const markupTokens =
    "{{ }} [[ ]] | '' ''' <ref> </ref> <!-- --> {| |} == ( ) {{x}} {{EUR|1}} <b>";
  const tokens = fc.constantFrom(...markupTokens.split(' '), 'Word', ' ', '. ', '\n');
  const property = fc.property(fc.string({ unit: tokens, size: 'medium' }), (wikitext) => {
    expect(convertToPlainText(wikitext) ?? '').not.toMatch(
      /[{}|\ufffc]|\[\[|\]\]|''|<\/?(ref|b)>|\( *\)/,
    );
  });
  fc.assert(property, { seed: 43, numRuns: 1000 });
});
