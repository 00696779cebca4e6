import type { CitySection } from '@contract/cities';
import type { Language } from '@contract/common';

import { convertToParagraphs, convertToPlainText, truncateParagraphs } from './plainText';
import type { WikiSection } from './sections';

/** A section of the city page, and the wiki heading that supplies it. */
type Topic = Pick<CitySection, 'kind' | 'title'> & { heading: RegExp };

const OVERVIEW_TITLES: Record<Language, string> = { en: 'Overview', ar: 'نبذة' };

const TOPICS: Record<Language, Topic[]> = {
  en: [
    { kind: 'history', title: 'History', heading: /^history$/i },
    { kind: 'culture', title: 'Character', heading: /^understand$/i },
    { kind: 'culture', title: 'Culture', heading: /^(arts and )?culture|^people$/i },
    { kind: 'culture', title: 'Food', heading: /^(eat|cuisine|food)$/i },
    { kind: 'culture', title: 'Local customs', heading: /^respect$/i },
    { kind: 'practical', title: 'Getting around', heading: /^(get around|transport(ation)?)$/i },
    { kind: 'practical', title: 'Climate', heading: /^climate$/i },
    { kind: 'practical', title: 'Language', heading: /^talk$/i },
    { kind: 'practical', title: 'Money', heading: /^money$/i },
    { kind: 'practical', title: 'Staying safe', heading: /^stay safe$/i },
  ],
  ar: [
    { kind: 'history', title: 'التاريخ', heading: /^(ال)?تاريخ/ },
    { kind: 'culture', title: 'الثقافة', heading: /ثقافة/ },
    { kind: 'culture', title: 'الطعام', heading: /^(ال)?(طعام|مطبخ|مأكولات)/ },
    { kind: 'practical', title: 'التنقل', heading: /^(ال)?(نقل|مواصلات)/ },
    { kind: 'practical', title: 'المناخ', heading: /^(ال)?مناخ/ },
  ],
};

const MAX_SECTION_LENGTHS: Record<CitySection['kind'], number> = {
  overview: 1000,
  history: 2000,
  culture: 800,
  practical: 1200,
};
const MAX_SUBSECTION_COUNT = 6;
const MIN_SUBSECTION_LENGTH = 300;

/** Subsections that only introduce listings or further reading. */
const LISTING_HEADING_PATTERN = /^(budget|mid-range|splurge|watch)$|information|\bread(ing)?\b/i;

function isOtherTopic(heading: string, topics: Topic[]): boolean {
  return (
    LISTING_HEADING_PATTERN.test(heading) || topics.some((topic) => topic.heading.test(heading))
  );
}

/** Returns the wiki section under `topic.heading` with its subsections, headings made relative. */
function selectTopicSections(sections: WikiSection[], topic: Topic): WikiSection[] {
  const root = sections.find(({ headings }) => topic.heading.test(headings.at(-1) ?? ''));
  if (!root) return [];
  return sections
    .filter(({ headings }) => root.headings.every((heading, index) => headings[index] === heading))
    .map(({ headings, wikitext }) => ({
      headings: headings.slice(root.headings.length),
      wikitext,
    }));
}

/** Returns the opening of each subsection, so that a short text still spans the topic. */
function summarizeTopic(sections: WikiSection[], topic: Topic, topics: Topic[]): string[] {
  const subsections = selectTopicSections(sections, topic)
    .filter(({ headings }) => !headings.some((heading) => isOtherTopic(heading, topics)))
    .map(({ headings, wikitext }) => ({
      heading: convertToPlainText(headings.at(-1)),
      paragraphs: convertToParagraphs(wikitext),
    }))
    .filter(({ paragraphs }) => paragraphs.length > 0)
    .slice(0, MAX_SUBSECTION_COUNT);
  const maxLength = Math.max(
    MIN_SUBSECTION_LENGTH,
    MAX_SECTION_LENGTHS[topic.kind] / subsections.length,
  );
  return subsections.flatMap(({ heading, paragraphs }) => {
    const [first, ...others] = truncateParagraphs(paragraphs, maxLength);
    return [heading ? `${heading}: ${first}` : first, ...others];
  });
}

/** Returns the city page that the wiki page with `sections` gives. */
export function createCitySections(sections: WikiSection[], language: Language): CitySection[] {
  const topics = TOPICS[language];
  const overview: CitySection = {
    kind: 'overview',
    title: OVERVIEW_TITLES[language],
    paragraphs: truncateParagraphs(
      convertToParagraphs(sections[0].wikitext),
      MAX_SECTION_LENGTHS.overview,
    ),
  };
  const topicSections = topics.map((topic) => ({
    kind: topic.kind,
    title: topic.title,
    paragraphs: summarizeTopic(sections, topic, topics),
  }));
  return [overview, ...topicSections].filter(({ paragraphs }) => paragraphs.length > 0);
}
