import { countSkipped, type ImportSummary } from '../importers/importSummary';
import { hasModelErrorCode } from '../language-model/languageModelError';

/** Counts invalid or refused output as skipped. Any other failure would recur, so it ends the run. */
export async function skipUnusableOutput<Result>(
  generation: Promise<Result>,
  summary: ImportSummary,
): Promise<Result | undefined> {
  try {
    return await generation;
  } catch (error) {
    if (!hasModelErrorCode(error, 'model_output_invalid', 'model_refused')) throw error;
    countSkipped(summary, error.message);
    return undefined;
  }
}
