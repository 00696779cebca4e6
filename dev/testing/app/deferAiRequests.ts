import type { GuideApi } from '@/api/guideApi';

import { advanceTime } from './renderApp';

/** Keeps questions and scans in flight until the returned function is called. */
export function deferAiRequests(guideApi: GuideApi): () => Promise<void> {
  const { askQuestion, scanImage } = guideApi;
  let resolveDeferral: () => void;
  const deferral = new Promise<void>((resolve) => (resolveDeferral = resolve));
  guideApi.askQuestion = (request) => askQuestion(request).finally(() => deferral);
  guideApi.scanImage = (request) => scanImage(request).finally(() => deferral);
  return () => {
    resolveDeferral();
    return advanceTime();
  };
}
