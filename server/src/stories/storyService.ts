import { setTimeout as sleep } from 'node:timers/promises';

import type { Logger } from 'pino';

import { createStoryId, type Story, type StoryRequest } from '@contract/stories';

import {
  createStoryJob,
  generateStory,
  getJobId,
  isStoryCurrent,
  type StoryJob,
} from './storyGeneration';
import { findStoryRow } from './storyRepository';
import { hasSourceText } from './storySource';
import type { StoryRow } from './storyTables';
import type { Database } from '../database/database';
import { createNotFoundError, HttpError } from '../http/httpError';
import { INTERACTIVE_TIMEOUT_MS, type LanguageModel } from '../language-model/languageModel';
import { summarizeError } from '../logging';
import { findPlaceRow } from '../places/placeRepository';
import type { PlaceRow } from '../places/placeTables';

const RETRY_AFTER_SECONDS = 5;

export type StoryService = {
  getStory: (request: StoryRequest) => Promise<Story>;
  /** Resolves once the generations in flight have ended. Await it before closing the database. */
  waitForGenerations: () => Promise<void>;
};

type Dependencies = { database: Database; languageModel: LanguageModel; logger: Logger };

/** A request waits at most `timeoutMs` for a generation, which then continues without it. */
export function createStoryService(
  { database, languageModel, logger }: Dependencies,
  timeoutMs = INTERACTIVE_TIMEOUT_MS,
): StoryService {
  const generations = new Map<string, Promise<StoryRow>>();

  function startOrJoinGeneration(job: StoryJob): Promise<StoryRow> {
    const jobId = getJobId(job);
    const runningGeneration = generations.get(jobId);
    if (runningGeneration) return runningGeneration;
    const generation = generateStory(database, languageModel, job).finally(() =>
      generations.delete(jobId),
    );
    generation.catch((error: unknown) => {
      const reason = error instanceof HttpError ? error.message : summarizeError(error);
      logger.warn({ reason }, 'Failed to generate a story');
    });
    generations.set(jobId, generation);
    return generation;
  }

  async function waitForStoryRow(job: StoryJob): Promise<StoryRow> {
    const timeout = sleep(timeoutMs, undefined, { ref: false });
    const row = await Promise.race([startOrJoinGeneration(job), timeout]);
    if (row) return row;
    const message = 'placeId: the story is still being generated';
    throw new HttpError(504, 'story_pending', message, RETRY_AFTER_SECONDS);
  }

  async function getStoryRow(place: PlaceRow, job: StoryJob): Promise<StoryRow> {
    const storedRow = await findStoryRow(database, job.key);
    if (storedRow && isStoryCurrent(storedRow, job)) return storedRow;
    try {
      return await waitForStoryRow(job);
    } catch (error) {
      if (storedRow && hasSourceText(place, storedRow.source_text)) return storedRow;
      throw error;
    }
  }

  return {
    async getStory({ placeId, lang }) {
      const place = await findPlaceRow(database, placeId);
      if (!place) throw createNotFoundError('placeId', placeId, 'place');
      const job = createStoryJob(place, lang, languageModel.name);
      if (!job) throw createNotFoundError('placeId', placeId, 'place with a story');
      const row = await getStoryRow(place, job);
      return {
        id: createStoryId(place.id, lang),
        placeId: place.id,
        lang,
        paragraphs: row.paragraphs,
        generatedAt: row.generated_at.toISOString(),
        sources: place.sources,
      };
    },
    async waitForGenerations() {
      await Promise.allSettled(generations.values());
    },
  };
}
