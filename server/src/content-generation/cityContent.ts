import { isDeepStrictEqual } from 'node:util';

import type { CitySection } from '@contract/cities';

import { GENERATED_SOURCE } from './generatedSource';
import type { GenerationDependencies } from './storedCompletions';
import { numberTexts, translateToArabic } from './translation';
import { findCityPage } from '../cities/cityRepository';
import type { CityRow } from '../cities/cityTables';
import { saveArabicCityName } from '../importers/gazetteer/cityNames';
import type { ImportSummary } from '../importers/importSummary';
import { runImport } from '../importers/place-records/runImport';

function describeCity(city: CityRow): string {
  return `the city of ${city.name} (${city.country_code})`;
}

/** Gives `city` an Arabic name if it has none. */
export async function generateArabicCityName(
  dependencies: GenerationDependencies,
  city: CityRow,
  summary: ImportSummary,
): Promise<void> {
  if (city.name_ar) return;
  const { name } = await translateToArabic(dependencies, {
    subject: describeCity(city),
    texts: { name: city.name },
  });
  await runImport(dependencies.database, (transaction) =>
    saveArabicCityName(transaction, { cityId: city.id, sourceKind: 'generated', name }),
  );
  summary.addedCount += 1;
}

/** Translates the page of `city`, one section for each call, unless an import gave an Arabic one. */
export async function generateArabicCityPage(
  dependencies: GenerationDependencies,
  city: CityRow,
  summary: ImportSummary,
): Promise<void> {
  const { database } = dependencies;
  const arabicPages = await database
    .selectFrom('city_pages')
    .select(['source_kind', 'sections'])
    .where('city_id', '=', city.id)
    .where('lang', '=', 'ar')
    .execute();
  if (arabicPages.some((page) => page.source_kind !== 'generated')) return;
  const previousSections = arabicPages.at(0)?.sections;

  const englishPage = await findCityPage(database, city.id, 'en');
  // With no English page, `findCityPage` falls back to the Arabic one, or to no sections.
  if (isDeepStrictEqual(englishPage.sections, previousSections ?? [])) return;

  const sections: CitySection[] = [];
  for (const section of englishPage.sections) {
    const { title, ...paragraphs } = await translateToArabic(dependencies, {
      subject: describeCity(city),
      texts: { title: section.title, ...numberTexts('paragraph', section.paragraphs) },
    });
    sections.push({ kind: section.kind, title, paragraphs: Object.values(paragraphs) });
  }
  const content = {
    sections: JSON.stringify(sections),
    sources: JSON.stringify([...englishPage.sources, GENERATED_SOURCE]),
  };
  await database
    .insertInto('city_pages')
    .values({ city_id: city.id, lang: 'ar', source_kind: 'generated', ...content })
    .onConflict((conflict) =>
      conflict.columns(['city_id', 'lang', 'source_kind']).doUpdateSet(content),
    )
    .execute();
  if (!previousSections) summary.addedCount += 1;
  else if (isDeepStrictEqual(sections, previousSections)) summary.unchangedCount += 1;
  else summary.updatedCount += 1;
}
