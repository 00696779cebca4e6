import type { SearchQuery } from '@contract/search';

import { createResettableStore } from './resettableStore';

type SearchState = {
  typedText: string;
  submittedText: string;
  /** While set, suggestions cover the results. */
  isEditing: boolean;
  sort: SearchQuery['sort'];
};

export const useSearchStore = createResettableStore<SearchState>({
  typedText: '',
  submittedText: '',
  isEditing: false,
  sort: 'relevance',
});

export function startEditing(): void {
  useSearchStore.setState({ isEditing: true });
}

/** Shows the results for `text`, which may be empty. */
export function submitSearchText(text: string): void {
  useSearchStore.setState({ typedText: text, submittedText: text, isEditing: false });
}

export function cancelEditing(): void {
  submitSearchText(useSearchStore.getState().submittedText);
}
