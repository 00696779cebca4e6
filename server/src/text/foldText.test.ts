import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { foldText, listSpellings, splitSearchWords } from './foldText';

describe('foldText', () => {
  test.each([
    ['Musée  Océanographique ', 'musee oceanographique'],
    ['Sant’Angelo', 'santangelo'],
    ['Friedrichstraße', 'friedrichstrasse'],
    ['İstanbul Topkapı', 'istanbul topkapi'],
    ['Łódź', 'lodz'],
    ['إبراهيم', 'ابراهيم'],
    ['مَدْرَسَة', 'مدرسه'],
    ['ســـــوق', 'سوق'],
    ['\u200f٢٦ يوليو', '26 يوليو'],
  ])('folds %s to %s', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  test('gives the same result for composed and decomposed text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
      }),
      { seed: 1 },
    );
  });
});

describe('splitSearchWords', () => {
  test('drops the Arabic article', () => {
    expect(splitSearchWords('المتحف المصري')).toEqual(['متحف', 'مصري']);
  });

  test('returns only letters, digits and vowel signs', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
        for (const word of splitSearchWords(text)) expect(word).toMatch(/^[\p{L}\p{N}\p{Mc}]+$/u);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('listSpellings', () => {
  test('both joins and splits a name at an apostrophe', () => {
    expect(listSpellings("Sant'Angelo")).toEqual(['santangelo', 'sant angelo']);
  });

  test('both splits and joins a name at a hyphen', () => {
    expect(listSpellings('Kinkaku-ji')).toEqual(['kinkaku ji', 'kinkakuji']);
  });
});
