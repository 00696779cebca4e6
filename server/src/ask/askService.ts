import type { Answer, AskRequest } from '@contract/ask';
import type { Language } from '@contract/common';

import { type AnswerOutput, answerOutputSchema, parseAnswerOutput } from './answerOutput';
import { ANSWER_INSTRUCTIONS, type AnswerInput, createAnswerInput } from './answerPrompt';
import { retrieveCandidates } from './retrieval';
import { requireCityRow } from '../cities/cityRepository';
import type { Database } from '../database/database';
import { getRemainingTimeMs, type LanguageModel } from '../language-model/languageModel';
import { hasModelErrorCode } from '../language-model/languageModelError';
import { loadPlaceSummaries } from '../places/placePresenter';

const MAX_PLACE_REF_COUNT = 8;

/** Small models cite a place as "Colosseum (osm-r1834818)", whatever the instructions say. */
const BRACKETED_WORD = / ?[([](?:id: ?)?([\w-]+)[)\]]/gi;

/** A refusal is an answer, not a failure: sending the question again would not help. */
const REFUSAL_TEXTS: Record<Language, string> = {
  en: 'I can’t help with that one. Ask me what to see, where to eat or how to get around.',
  ar: 'لا أستطيع المساعدة في ذلك. اسألني عمّا يستحق الزيارة، أو أين تأكل، أو كيف تتنقّل.',
};

export type AskDependencies = { database: Database; languageModel: LanguageModel };

async function requestAnswer(
  languageModel: LanguageModel,
  input: AnswerInput,
  timeoutMs: number,
): Promise<AnswerOutput | 'refused'> {
  try {
    const completion = await languageModel.createCompletion({
      task: 'answer',
      instructions: ANSWER_INSTRUCTIONS,
      input,
      outputSchema: answerOutputSchema,
      timeoutMs,
    });
    return parseAnswerOutput(completion);
  } catch (error) {
    if (hasModelErrorCode(error, 'model_refused')) return 'refused';
    throw error;
  }
}

export async function answerQuestion(
  { database, languageModel }: AskDependencies,
  request: AskRequest,
): Promise<Answer> {
  const now = new Date();
  const city = await requireCityRow(database, request.city, 'city');
  const candidates = await retrieveCandidates(database, city, request, now);
  const input = createAnswerInput(request, city, candidates, now);
  const output = await requestAnswer(languageModel, input, getRemainingTimeMs(now));
  if (output === 'refused') return { text: REFUSAL_TEXTS[request.lang], placeRefs: [], places: [] };

  const rowsById = new Map(candidates.places.map(({ row }) => [row.id, row]));
  const rows = [...new Set(output.placeRefs)]
    .flatMap((id) => rowsById.get(id) ?? [])
    .slice(0, MAX_PLACE_REF_COUNT);
  return {
    text: output.text.replace(BRACKETED_WORD, (match, word) => (rowsById.has(word) ? '' : match)),
    placeRefs: rows.map(({ id }) => id),
    places: await loadPlaceSummaries(database, rows, request.lang),
  };
}
