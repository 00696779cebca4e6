import { languageSchema } from '@contract/common';

import { generateArabicCityName, generateArabicCityPage } from './cityContent';
import { generatePlaceContent } from './placeContent';
import type { GenerationDependencies } from './storedCompletions';
import { skipUnusableOutput } from './unusableOutput';
import { requireCityRow } from '../cities/cityRepository';
import type { CityRow } from '../cities/cityTables';
import type { Database } from '../database/database';
import {
  createImportSummary,
  type ImportSummary,
  type ProgressListener,
} from '../importers/importSummary';
import type { LanguageModel } from '../language-model/languageModel';
import { findPlaceRow } from '../places/placeRepository';
import type { PlaceRow } from '../places/placeTables';
import { createStoryJob, generateStory, isStoryCurrent } from '../stories/storyGeneration';
import { findStoryRow } from '../stories/storyRepository';

type GenerationOptions = {
  /** By default, every city that has places, starting with the one that has most. */
  cityId?: string;
  placesPerCity: number;
  maxCallCount: number;
  onProgress?: ProgressListener;
};

type GenerationSummary = Record<'cities' | 'places' | 'stories', ImportSummary> & {
  callCount: number;
  isStoppedAtLimit: boolean;
};

class CallLimitError extends Error {}

async function listCities(database: Database, cityId?: string): Promise<CityRow[]> {
  if (cityId === undefined) {
    return database
      .selectFrom('cities')
      .selectAll()
      .where('place_count', '>', 0)
      .orderBy('place_count', 'desc')
      .execute();
  }
  return [await requireCityRow(database, cityId, '--city')];
}

function listProminentPlaces(
  database: Database,
  cityId: string,
  limit: number,
): Promise<PlaceRow[]> {
  return database
    .selectFrom('places')
    .selectAll()
    .where('city_id', '=', cityId)
    .where('is_listed', '=', true)
    .orderBy('prominence', 'desc')
    .orderBy('id')
    .limit(limit)
    .execute();
}

async function generatePlaceStories(
  { database, languageModel }: GenerationDependencies,
  place: PlaceRow,
  summary: ImportSummary,
): Promise<void> {
  for (const language of languageSchema.options) {
    const job = createStoryJob(place, language, languageModel.name);
    if (!job) continue;
    const storedRow = await findStoryRow(database, job.key);
    if (storedRow && isStoryCurrent(storedRow, job)) {
      summary.unchangedCount += 1;
    } else if (await skipUnusableOutput(generateStory(database, languageModel, job), summary)) {
      summary[storedRow ? 'updatedCount' : 'addedCount'] += 1;
    }
  }
}

async function generateCityContent(
  dependencies: GenerationDependencies,
  city: CityRow,
  { placesPerCity, onProgress }: GenerationOptions,
  summary: GenerationSummary,
): Promise<void> {
  onProgress?.(`${city.name}: name and city page`);
  await skipUnusableOutput(
    generateArabicCityName(dependencies, city, summary.cities),
    summary.cities,
  );
  await skipUnusableOutput(
    generateArabicCityPage(dependencies, city, summary.cities),
    summary.cities,
  );
  const places = await listProminentPlaces(dependencies.database, city.id, placesPerCity);
  for (const [index, place] of places.entries()) {
    onProgress?.(`${city.name}: place ${index + 1} of ${places.length}`);
    await generatePlaceContent(dependencies, { place, city }, summary.places);
    // The Arabic story uses the Arabic name that the previous step may have added.
    const updatedPlace = (await findPlaceRow(dependencies.database, place.id)) ?? place;
    await generatePlaceStories(dependencies, updatedPlace, summary.stories);
  }
}

/**
 * Prepares stories, advice and Arabic text ahead of demand. Each model result is stored at once, so
 * a later run resumes where this one ends. Its calls count against `maxCallCount` only.
 */
export async function generateContent(
  { database, languageModel }: GenerationDependencies,
  options: GenerationOptions,
): Promise<GenerationSummary> {
  const summary: GenerationSummary = {
    cities: createImportSummary(),
    places: createImportSummary(),
    stories: createImportSummary(),
    callCount: 0,
    isStoppedAtLimit: false,
  };
  const limitedModel: LanguageModel = {
    name: languageModel.name,
    async createCompletion(request) {
      if (summary.callCount === options.maxCallCount) throw new CallLimitError();
      summary.callCount += 1;
      return languageModel.createCompletion(request);
    },
  };
  try {
    for (const city of await listCities(database, options.cityId)) {
      await generateCityContent({ database, languageModel: limitedModel }, city, options, summary);
    }
  } catch (error) {
    if (!(error instanceof CallLimitError)) throw error;
    summary.isStoppedAtLimit = true;
  }
  return summary;
}
