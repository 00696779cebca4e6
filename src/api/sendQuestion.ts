import { randomUUID } from 'expo-crypto';

import {
  type ChatMessage,
  completeQuestion,
  failQuestion,
  listFollowUpHistory,
  type MessageContent,
} from '@/database/chatRepository';
import { getLanguage } from '@/i18n/formatMessage';
import type { Services } from '@/services/services';
import { useLocationStore } from '@/store/locationStore';
import { recordUsage } from '@/store/usageStore';
import type { AskRequest } from '@contract/ask';

import { loadRecord, PLACE_SOURCE } from './recordSources';
import { RequestError } from './requestError';

function createAskRequest(question: MessageContent, history: ChatMessage[]): AskRequest {
  return {
    city: question.cityId,
    text: question.text,
    lang: getLanguage(),
    placeId: question.places.at(0)?.id,
    position: useLocationStore.getState().position ?? undefined,
    history: history.map(({ role, text, places }) => ({
      role,
      text,
      placeRefs: places.map(({ id }) => id),
    })),
  };
}

/** Sends a started `question` and stores its answer or its failure. Rejects only if SQLite fails. */
export async function sendQuestion(services: Services, question: MessageContent): Promise<void> {
  const { database, guideApi } = services;
  try {
    const history = await listFollowUpHistory(database, question.cityId);
    const { text, places } = await guideApi.askQuestion(createAskRequest(question, history));
    const answer = { id: randomUUID(), cityId: question.cityId, text, places };
    if (!(await completeQuestion(database, question.id, answer))) return;
    recordUsage('questionAsked');
    // Caches the places so that their chips open offline. One that fails loads when it is opened.
    void Promise.allSettled(places.map(({ id }) => loadRecord(services, PLACE_SOURCE, id)));
  } catch (error) {
    const failureKind = error instanceof RequestError ? error.kind : null;
    await failQuestion(database, question.id, failureKind);
    if (!failureKind) throw error;
  }
}
