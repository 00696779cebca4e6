import type { CitySection } from '@contract/cities';
import { type Language, languageSchema } from '@contract/common';

import type { GuideFile } from './guideFile';
import type { Database } from '../../database/database';
import { getLocalizedValue } from '../../text/localizedText';
import { saveArabicCityName } from '../gazetteer/cityNames';

/** A blank line separates paragraphs; other line breaks are only wrapping. */
function splitParagraphs(text: string): string[] {
  return text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}

function listSections(guide: GuideFile, language: Language): CitySection[] {
  return guide.sections.flatMap(({ kind, title, text: { [language]: text } }) =>
    text
      ? { kind, title: getLocalizedValue(title, language) ?? '', paragraphs: splitParagraphs(text) }
      : [],
  );
}

export async function saveGuideCityPage(database: Database, guide: GuideFile): Promise<void> {
  const { city: cityId, sourceKind } = guide;
  await saveArabicCityName(database, { cityId, sourceKind, name: guide.name?.ar });
  await database
    .deleteFrom('city_pages')
    .where('city_id', '=', cityId)
    .where('source_kind', '=', sourceKind)
    .execute();
  for (const language of languageSchema.options) {
    const sections = listSections(guide, language);
    if (sections.length === 0) continue;
    await database
      .insertInto('city_pages')
      .values({
        city_id: cityId,
        lang: language,
        source_kind: sourceKind,
        sections: JSON.stringify(sections),
        sources: JSON.stringify([guide.source]),
      })
      .execute();
  }
}
