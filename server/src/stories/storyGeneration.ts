import { millisecondsInDay } from 'date-fns/constants';

import type { Language } from '@contract/common';
import { STORY_CACHE_DAYS } from '@contract/limits';

import { withStoryLease } from './storyLease';
import { findStoryRow, saveStoryRow, type StoryKey } from './storyRepository';
import { selectSourceText } from './storySource';
import type { StoryRow } from './storyTables';
import { type StorySubject, writeStory } from './storyWriter';
import type { Database } from '../database/database';
import { hashContent } from '../importers/hashContent';
import type { LanguageModel } from '../language-model/languageModel';
import { getPlaceName } from '../places/placePresenter';
import type { PlaceRow } from '../places/placeTables';

export type StoryJob = { key: StoryKey; subject: StorySubject };

/** Returns undefined for a place with no source text. */
export function createStoryJob(
  place: PlaceRow,
  language: Language,
  modelName: string,
): StoryJob | undefined {
  const sourceText = selectSourceText(place, language);
  if (!sourceText) return undefined;
  return {
    key: { place_id: place.id, lang: language, model: modelName },
    subject: { placeName: getPlaceName(place, language), sourceText },
  };
}

export function getJobId({ key, subject }: StoryJob): string {
  return [key.place_id, key.lang, hashContent(subject.sourceText), key.model].join(' ');
}

/** Returns whether `row` was told from the source text of `job` and has not expired. */
export function isStoryCurrent(row: StoryRow, job: StoryJob): boolean {
  const ageMs = Date.now() - row.generated_at.getTime();
  return row.source_text === job.subject.sourceText && ageMs < STORY_CACHE_DAYS * millisecondsInDay;
}

/** Generates and stores the story, unless another process does so first. */
export function generateStory(
  database: Database,
  languageModel: LanguageModel,
  job: StoryJob,
): Promise<StoryRow> {
  const { key, subject } = job;
  return withStoryLease(database, getJobId(job), async () => {
    const storedRow = await findStoryRow(database, key);
    if (storedRow && isStoryCurrent(storedRow, job)) return storedRow;
    const paragraphs = await writeStory(languageModel, subject, key.lang);
    const row = { ...key, source_text: subject.sourceText, paragraphs, generated_at: new Date() };
    await saveStoryRow(database, row);
    return row;
  });
}
