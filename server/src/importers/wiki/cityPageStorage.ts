import { sql } from 'kysely';

import { createCitySections } from './citySections';
import { splitSections } from './sections';
import { getPageSource, removeTitleQualifier, type WikiPage } from './wikiPage';
import type { Database } from '../../database/database';
import { hasArabicLetter } from '../../text/localizedText';
import { saveArabicCityName } from '../gazetteer/cityNames';
import { countSkipped, type ImportSummary } from '../importSummary';

/** Stores `page` as the page of `cityId`, and an Arabic title as a name of that city. */
export async function saveCityPage(
  database: Database,
  cityId: string,
  page: WikiPage,
  summary: ImportSummary,
): Promise<void> {
  const sections = createCitySections(splitSections(page.wikitext), page.language);
  if (sections.length === 0) return countSkipped(summary, 'page has no prose');

  // xmax is 0 for a row that the statement inserted.
  const { rows } = await sql<{ is_added: boolean }>`
    insert into city_pages (city_id, lang, source_kind, sections, sources)
    values (
      ${cityId}, ${page.language}, ${page.project},
      ${JSON.stringify(sections)}, ${JSON.stringify([getPageSource(page)])}
    )
    on conflict (city_id, lang, source_kind) do update
    set sections = excluded.sections, sources = excluded.sources
    where (city_pages.sections, city_pages.sources) <> (excluded.sections, excluded.sources)
    returning xmax = 0 as is_added
  `.execute(database);
  if (rows.length === 0) summary.unchangedCount++;
  else summary[rows[0].is_added ? 'addedCount' : 'updatedCount']++;

  if (hasArabicLetter(page.title)) {
    const name = removeTitleQualifier(page.title);
    await saveArabicCityName(database, { cityId, sourceKind: page.project, name });
  }
}
