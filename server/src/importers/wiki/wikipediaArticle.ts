import type { Position } from '@contract/common';

import { CITY_RADIUS_METERS, type CityQuery } from './cityMatcher';
import { MAX_DESCRIPTION_LENGTH } from './listingText';
import { convertToParagraphs, truncateParagraphs } from './plainText';
import { splitSections } from './sections';
import { getPageSource, removeTitleQualifier, type WikiPage } from './wikiPage';
import { hasArabicLetter } from '../../text/localizedText';
import { hashContent } from '../hashContent';
import type { PlaceRecord } from '../place-records/placeRecord';

const MAX_STORY_SOURCE_LENGTH = 4000;
const MAX_STORY_SECTION_COUNT = 6;

const SETTLEMENT_PATTERN =
  /\{\{\s*(infobox [\w .]*\b(settlement|city|town|commune|comune|municipality|locality)|infobox (uk|german|australian|greek) (place|location|dimos)|(صندوق معلومات|معلومات|بطاقة) (تجمع سكاني|مدينة|بلدة|مستوطنة))\s*[|}<]|\btype:city\b/i;
/** Subjects that have a position but are not places to visit. */
const OTHER_SUBJECT_PATTERN =
  /\{\{\s*infobox (country|former country|company|river|road|airport|school|radio station|military conflict|event|earthquake)\s*[|}<]|[|_]type:(adm\w+|country|state|event|river|waterbody|mountain|isle|airport)\b/i;
const APPENDIX_HEADING_PATTERN =
  /^(see also|references|notes|sources|bibliography|further reading|external links|gallery)$|انظر أيض|مراجع|مصادر|وصلات|روابط|معرض/i;

const ENGLISH_WORD_PATTERN = /\b(the|and|of|with|from|built|(is|was) an?)\b/gi;
/** English prose has one of those words in about every 40 characters. */
const MAX_CHARACTERS_PER_ENGLISH_WORD = 250;

/** Returns the query for an article on a settlement. */
export function createArticleCityQuery(page: WikiPage, position?: Position): CityQuery | undefined {
  if (!SETTLEMENT_PATTERN.test(page.wikitext)) return undefined;
  return { title: page.title, position, radiusMeters: CITY_RADIUS_METERS };
}

export function mayDescribePlace({ wikitext }: WikiPage): boolean {
  return !SETTLEMENT_PATTERN.test(wikitext) && !OTHER_SUBJECT_PATTERN.test(wikitext);
}

/** A dump that was assembled from several wikis declares one language for all of its pages. */
export function isInPageLanguage({ wikitext, language }: WikiPage): boolean {
  const lead = convertToParagraphs(wikitext.split(/^==/m, 1)[0]).flat().join(' ');
  if (language === 'ar') return hasArabicLetter(lead);
  const wordCount = lead.match(ENGLISH_WORD_PATTERN)?.length ?? 0;
  return wordCount * MAX_CHARACTERS_PER_ENGLISH_WORD > lead.length;
}

/** Returns a record that adds text to a place. It has no category, so it never creates one. */
export function createArticleRecord(page: WikiPage, position?: Position): PlaceRecord {
  const { language, title } = page;
  const [lead, ...bodySections] = splitSections(page.wikitext)
    .filter(({ headings }) => !APPENDIX_HEADING_PATTERN.test(headings[0] ?? ''))
    .slice(0, MAX_STORY_SECTION_COUNT)
    .map(({ wikitext }) => convertToParagraphs(wikitext));
  const storySource = truncateParagraphs(
    [...lead, ...bodySections.flat()],
    MAX_STORY_SOURCE_LENGTH,
  );
  return {
    sourceKind: 'wikipedia',
    id: `wp-${hashContent(getWikipediaTitle(page))}`,
    source: getPageSource(page),
    position,
    names: { [language]: removeTitleQualifier(title) },
    wikipediaTitles: [getWikipediaTitle(page)],
    texts: { [language]: { description: truncateParagraphs(lead, MAX_DESCRIPTION_LENGTH)[0] } },
    storySource: { [language]: storySource.join('\n\n') },
  };
}

/** Returns the form in which other sources refer to `page`, such as `en:Colosseum`. */
export function getWikipediaTitle({ language, title }: WikiPage): string {
  return `${language}:${title}`;
}
