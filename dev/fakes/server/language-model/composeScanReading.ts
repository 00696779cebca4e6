import type { ScanKind } from '@contract/scans';

import { findNameMatches } from '../../../../server/src/mentions/nameMatch';
import { createWordSet, hasTokenIn, tokenizeText } from '../../../../server/src/mentions/tokens';
import {
  EMPTY_READING,
  type ScanInput,
  type ScanReading,
} from '../../../../server/src/scans/scanReader';

const HEADING_WORD_COUNT = 8;
const YEAR_PATTERN = /\b(1\d|20)\d\d\b/;

const TICKET_WORDS = createWordSet(
  'ticket admit admission seat row biglietto billet entrada fila تذكرة مقعد',
);
const POSTER_WORDS = createWordSet(
  'presents concert festival exhibition starring directed music حفل مهرجان معرض',
);

const PHRASES = {
  English: {
    kinds: {
      plaque: 'a commemorative plaque',
      poster: 'a poster',
      ticket: 'a ticket',
      other: 'a sign',
    },
    formatOpening: (kind: string, heading: string) =>
      `This looks like ${kind}. It begins “${heading}”.`,
    formatYear: (year: string) => `It mentions the year ${year}.`,
  },
  Arabic: {
    kinds: { plaque: 'لوحة تذكارية', poster: 'ملصق', ticket: 'تذكرة', other: 'لافتة' },
    formatOpening: (kind: string, heading: string) =>
      `في الصورة ${kind}، ويبدأ النص بعبارة «${heading}».`,
    formatYear: (year: string) => `ويرد فيه ذكر عام ${year}.`,
  },
};

function classifyText(text: string): ScanKind {
  const tokens = tokenizeText(text);
  if (hasTokenIn(tokens, TICKET_WORDS)) return 'ticket';
  if (hasTokenIn(tokens, POSTER_WORDS)) return 'poster';
  return YEAR_PATTERN.test(text) ? 'plaque' : 'other';
}

/** Explains `extractedText` from its first line, its year and a nearby place that it names. */
export function composeScanReading(extractedText: string, input: ScanInput): ScanReading {
  if (!extractedText) return EMPTY_READING;
  const phrases = PHRASES[input.language];
  const kind = classifyText(extractedText);
  const heading = extractedText.split('\n')[0].split(' ').slice(0, HEADING_WORD_COUNT).join(' ');
  const year = YEAR_PATTERN.exec(extractedText)?.[0];
  const namedPlace = input.nearbyPlaces.find(({ name }) =>
    findNameMatches(tokenizeText(extractedText), [name]).some(({ coverage }) => coverage === 1),
  );
  const sentences = [
    phrases.formatOpening(phrases.kinds[kind], heading),
    year && phrases.formatYear(year),
    namedPlace?.description && `${namedPlace.name}: ${namedPlace.description}`,
  ];
  return { extractedText, kind, explanation: sentences.filter(Boolean).join(' ') };
}
