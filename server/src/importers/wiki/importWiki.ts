import { basename } from 'node:path';

import { type CityMatcher, createCityMatcher } from './cityMatcher';
import { saveCityPage } from './cityPageStorage';
import { findPagePosition } from './coordinates';
import { readDumpPages } from './dumpReader';
import type { WikiPage } from './wikiPage';
import {
  createArticleCityQuery,
  createArticleRecord,
  getWikipediaTitle,
  isInPageLanguage,
  mayDescribePlace,
} from './wikipediaArticle';
import {
  createDestinationCityQuery,
  createListingRecords,
  getListingOrigin,
  isDistrictPage,
} from './wikivoyagePage';
import type { Database } from '../../database/database';
import {
  countSkipped,
  createImportSummary,
  type ImportSummary,
  type ProgressListener,
} from '../importSummary';
import type { PlaceRecord } from '../place-records/placeRecord';
import { findReferencedWikipediaTitles } from '../place-records/placeRecordRepository';
import { runImport } from '../place-records/runImport';
import { replacePlaceRecords, savePlaceRecords } from '../place-records/savePlaceRecords';

type WikiSummaries = Record<'listings' | 'articles' | 'cityPages', ImportSummary>;
type WikiImport = { database: Database; findCity: CityMatcher; summaries: WikiSummaries };

const MAX_BATCH_PAGE_COUNT = 500;
const MAX_BATCH_TEXT_LENGTH = 500_000;
const PROGRESS_BATCH_INTERVAL = 20;

async function* readPageBatches(filePath: string): AsyncGenerator<WikiPage[]> {
  const pages: WikiPage[] = [];
  let textLength = 0;
  for await (const page of readDumpPages(filePath)) {
    pages.push(page);
    textLength += page.wikitext.length;
    if (pages.length >= MAX_BATCH_PAGE_COUNT || textLength >= MAX_BATCH_TEXT_LENGTH) {
      yield pages.splice(0);
      textLength = 0;
    }
  }
  yield pages;
}

async function importWikivoyagePages(
  { database, findCity, summaries }: WikiImport,
  pages: WikiPage[],
): Promise<void> {
  const records: PlaceRecord[] = [];
  for (const page of pages) {
    const cityQuery = createDestinationCityQuery(page);
    const city = cityQuery && (await findCity(cityQuery));
    if (city && !isDistrictPage(page))
      await saveCityPage(database, city.id, page, summaries.cityPages);
    records.push(...createListingRecords(page, city, summaries.listings));
  }
  await replacePlaceRecords(
    database,
    { origins: pages.map(getListingOrigin), records },
    summaries.listings,
  );
}

/** Relevance is decided by patterns and titles, so most articles of a dump are never parsed. */
async function importWikipediaPages(
  { database, findCity, summaries }: WikiImport,
  pages: WikiPage[],
): Promise<void> {
  const referencedTitles = await findReferencedWikipediaTitles(
    database,
    pages.map(getWikipediaTitle),
  );
  const records: PlaceRecord[] = [];
  for (const page of pages) {
    const position = findPagePosition(page.wikitext);
    const cityQuery = createArticleCityQuery(page, position);
    const city = cityQuery && (await findCity(cityQuery));
    // An article with a position is stored without a match, for places that are imported later.
    const isPlaceArticle =
      referencedTitles.has(getWikipediaTitle(page)) || (position && mayDescribePlace(page));
    if (!city && !isPlaceArticle) {
      countSkipped(summaries.articles, 'not about a place or a known city');
    } else if (!isInPageLanguage(page)) {
      countSkipped(summaries.articles, 'no English or Arabic lead');
    } else {
      if (city) await saveCityPage(database, city.id, page, summaries.cityPages);
      if (isPlaceArticle) records.push(createArticleRecord(page, position));
    }
  }
  await savePlaceRecords(database, records, summaries.articles);
}

/** Imports Wikivoyage and Wikipedia dumps in one transaction, in constant memory. */
export function importWiki(
  database: Database,
  filePaths: string[],
  onProgress?: ProgressListener,
): Promise<WikiSummaries> {
  return runImport(database, async (transaction) => {
    const summaries = {
      listings: createImportSummary(),
      articles: createImportSummary(),
      cityPages: createImportSummary(),
    };
    const wikiImport = {
      database: transaction,
      findCity: createCityMatcher(transaction),
      summaries,
    };
    for (const filePath of filePaths) {
      let batchCount = 0;
      let pageCount = 0;
      for await (const pages of readPageBatches(filePath)) {
        if (pages.at(0)?.project === 'wikivoyage') await importWikivoyagePages(wikiImport, pages);
        else await importWikipediaPages(wikiImport, pages);
        batchCount++;
        pageCount += pages.length;
        if (batchCount % PROGRESS_BATCH_INTERVAL === 0)
          onProgress?.(`${basename(filePath)}: ${pageCount} pages read`);
      }
    }
    return summaries;
  });
}
