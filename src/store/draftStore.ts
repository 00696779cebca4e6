import type { ScanDraft } from '@/database/scanRepository';

import { createResettableStore } from './resettableStore';

type DraftState = {
  /** Unsent text, keyed by the ID of the city or place that it asks about. */
  questionDrafts: Record<string, string | undefined>;
  /** The photo under review. */
  scanDraft: ScanDraft | null;
};

export const useDraftStore = createResettableStore<DraftState>({
  questionDrafts: {},
  scanDraft: null,
});

export function setQuestionDraft(draftKey: string, text: string): void {
  useDraftStore.setState(({ questionDrafts }) => ({
    questionDrafts: { ...questionDrafts, [draftKey]: text },
  }));
}

/** Empties the draft only if it is `sentText`, so that resending an older question keeps it. */
export function clearSentDraft(draftKey: string, sentText: string): void {
  if (useDraftStore.getState().questionDrafts[draftKey]?.trim() === sentText) {
    setQuestionDraft(draftKey, '');
  }
}
