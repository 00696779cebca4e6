import type { Database } from '../database/database';
import { hashContent } from '../importers/hashContent';
import {
  BACKGROUND_TIMEOUT_MS,
  type Completion,
  type CompletionRequest,
  type LanguageModel,
} from '../language-model/languageModel';

export type GenerationDependencies = { database: Database; languageModel: LanguageModel };

/** Returns the parsed output for `request`, calling the model only if no valid output is stored. */
export async function getOrGenerateOutput<Output>(
  { database, languageModel }: GenerationDependencies,
  request: Omit<CompletionRequest, 'timeoutMs'>,
  parseCompletion: (completion: Completion) => Output,
): Promise<Output> {
  const requestHash = hashContent(
    JSON.stringify([languageModel.name, request.task, request.input]),
  );
  const storedRow = await database
    .selectFrom('stored_completions')
    .select('text')
    .where('request_hash', '=', requestHash)
    .executeTakeFirst();
  if (storedRow) return parseCompletion({ text: storedRow.text, isTruncated: false });

  const completion = await languageModel.createCompletion({
    ...request,
    timeoutMs: BACKGROUND_TIMEOUT_MS,
  });
  const output = parseCompletion(completion);
  await database
    .insertInto('stored_completions')
    .values({ request_hash: requestHash, text: completion.text })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return output;
}
