import type { RequestFailureKind } from '@/api/requestError';
import type { StartOutcome } from '@/domain/quota';
import { MAX_HISTORY_MESSAGE_COUNT } from '@contract/limits';

import type { LocalDatabase } from './localDatabase';
import { incrementUsedCount, readRemainingCount } from './quotaRepository';
import type { SqlExecutor } from './sqlConnection';

export const MESSAGE_PAGE_SIZE = 40;

export type PlaceReference = { id: string; name: string };

export type MessageContent = {
  id: string;
  cityId: string;
  text: string;
  /** The place that a question is about, or the places that an answer recommends. */
  places: PlaceReference[];
};

export type ChatMessage = MessageContent & {
  sequence: number;
  role: 'user' | 'assistant';
  status: 'sending' | 'sent' | 'failed';
  failureKind: RequestFailureKind | null;
  createdAt: string;
};

type MessageRow = Omit<ChatMessage, 'places'> & { placesJson: string };

const SELECT_MESSAGES = `
  SELECT sequence, id, city_id AS cityId, role, text, places_json AS placesJson, status,
    failure_kind AS failureKind, created_at AS createdAt
  FROM chat_messages`;

function convertRow({ placesJson, ...fields }: MessageRow): ChatMessage {
  return { ...fields, places: JSON.parse(placesJson) };
}

/** Returns one page of the messages older than `beforeSequence`, newest first. */
export async function listMessages(
  executor: SqlExecutor,
  cityId: string,
  beforeSequence = Number.MAX_SAFE_INTEGER,
): Promise<ChatMessage[]> {
  const rows = await executor.getRows<MessageRow>(
    `${SELECT_MESSAGES} WHERE city_id = ? AND sequence < ? ORDER BY sequence DESC LIMIT ?`,
    [cityId, beforeSequence, MESSAGE_PAGE_SIZE],
  );
  return rows.map(convertRow);
}

/** Returns the latest answered questions with their answers, oldest first. */
export async function listFollowUpHistory(
  executor: SqlExecutor,
  cityId: string,
): Promise<ChatMessage[]> {
  const rows = await executor.getRows<MessageRow>(
    `${SELECT_MESSAGES} WHERE city_id = ? AND status = 'sent' ORDER BY sequence DESC LIMIT ?`,
    [cityId, MAX_HISTORY_MESSAGE_COUNT],
  );
  return rows.map(convertRow).reverse();
}

/** Stores `message` at the end of its chat, replacing a message with the same ID. */
export async function appendMessage(
  executor: SqlExecutor,
  message: MessageContent & Pick<ChatMessage, 'role' | 'status'>,
): Promise<void> {
  await executor.runStatement(
    `REPLACE INTO chat_messages (id, city_id, role, text, places_json, status, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      message.id,
      message.cityId,
      message.role,
      message.text,
      JSON.stringify(message.places.map(({ id, name }) => ({ id, name }))),
      message.status,
      new Date().toISOString(),
    ],
  );
}

/**
 * Stores a new or failed `question` as sending if the quota allows it. A chat has one question in
 * flight at a time, so each answer directly follows its question.
 */
export function startQuestion(
  database: LocalDatabase,
  question: MessageContent,
): Promise<StartOutcome> {
  return database.runTransaction(async (transaction) => {
    const conflictingRows = await transaction.getRows(
      `SELECT 1 FROM chat_messages WHERE city_id = ? AND status = 'sending'
       UNION ALL SELECT 1 FROM chat_messages WHERE id = ? AND status = 'sent'`,
      [question.cityId, question.id],
    );
    if (conflictingRows.length > 0) return 'ignored';
    if ((await readRemainingCount(transaction, 'questions')) === 0) return 'limitReached';
    await appendMessage(transaction, { ...question, role: 'user', status: 'sending' });
    return 'started';
  });
}

/** Stores `answer` and counts the question. Resolves to false if the question no longer awaits one. */
export function completeQuestion(
  database: LocalDatabase,
  questionId: string,
  answer: MessageContent,
): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const { changes } = await transaction.runStatement(
      "UPDATE chat_messages SET status = 'sent' WHERE id = ? AND status = 'sending'",
      [questionId],
    );
    if (changes === 0) return false;
    await appendMessage(transaction, { ...answer, role: 'assistant', status: 'sent' });
    await incrementUsedCount(transaction, 'questions');
    return true;
  });
}

export async function failQuestion(
  executor: SqlExecutor,
  questionId: string,
  failureKind: RequestFailureKind | null,
): Promise<void> {
  await executor.runStatement(
    "UPDATE chat_messages SET status = 'failed', failure_kind = ? WHERE id = ? AND status = 'sending'",
    [failureKind, questionId],
  );
}

export async function deleteFailedQuestion(
  executor: SqlExecutor,
  questionId: string,
): Promise<void> {
  await executor.runStatement("DELETE FROM chat_messages WHERE id = ? AND status = 'failed'", [
    questionId,
  ]);
}
