import { hash } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import type { Language } from '@contract/common';
import { STORY_CACHE_DAYS } from '@contract/limits';

import { withStoryLease } from './storyLease';
import { findStoryRow, saveStoryRow, type StoryKey } from './storyRepository';
import { selectSourceText } from './storySource';
import type { StoryRow } from './storyTables';
import { type StorySubject, writeStory } from './storyWriter';
import type { Database } from '../database/database';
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
  const sourceHash = hash('sha256', sourceText);
  return {
    key: { place_id: place.id, lang: language, model: modelName, source_hash: sourceHash },
    subject: { placeName: getPlaceName(place, language), sourceText },
  };
}

export function serializeStoryKey(key: StoryKey): string {
  return [key.place_id, key.lang, key.source_hash, key.model].join(' ');
}

export function isStoryExpired(row: StoryRow): boolean {
  return Date.now() - row.generated_at.getTime() >= STORY_CACHE_DAYS * millisecondsInDay;
}

/** Generates and stores the story, unless another process does so first. */
export function generateStory(
  database: Database,
  languageModel: LanguageModel,
  { key, subject }: StoryJob,
): Promise<StoryRow> {
  return withStoryLease(database, serializeStoryKey(key), async () => {
    const storedRow = await findStoryRow(database, key);
    if (storedRow && !isStoryExpired(storedRow)) return storedRow;
    const paragraphs = await writeStory(languageModel, subject, key.lang);
    const row = { ...key, paragraphs, generated_at: new Date() };
    await saveStoryRow(database, row);
    return row;
  });
}
