import { composeAnswer } from './language-model/composeAnswer';
import { composeScanReading } from './language-model/composeScanReading';
import { composeStory } from './language-model/composeStory';
import { recognizeText } from './language-model/recognizeText';
import type { AnswerInput } from '../../../server/src/ask/answerPrompt';
import type {
  CompletionRequest,
  LanguageModel,
} from '../../../server/src/language-model/languageModel';
import { LanguageModelError } from '../../../server/src/language-model/languageModelError';
import type { ScanInput } from '../../../server/src/scans/scanReader';
import type { StoryInput } from '../../../server/src/stories/storyWriter';

async function composeOutput({ task, input, jpegImage }: CompletionRequest): Promise<object> {
  if (task === 'story') return composeStory(input as StoryInput);
  if (task === 'answer') return composeAnswer(input as AnswerInput);
  if (task === 'scan' && jpegImage) {
    return composeScanReading(await recognizeText(jpegImage), input as ScanInput);
  }
  throw new LanguageModelError('model_refused', `The stand-in model cannot do the task ${task}`);
}

/** Returns a stand-in that words the records in each request, and reads photos with Tesseract. */
export function createFakeLanguageModel(): LanguageModel {
  return {
    name: 'rawi-stand-in',
    async createCompletion(request) {
      return { text: JSON.stringify(await composeOutput(request)), isTruncated: false };
    },
  };
}
