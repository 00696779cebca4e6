import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resetFunctions: (() => void)[] = [];

/** Creates a zustand store that `resetStores` returns to `initialState`. */
export function createResettableStore<State extends object>(
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  resetFunctions.push(() => store.setState(initialState, true));
  return store;
}

export function resetStores(): void {
  for (const resetStore of resetFunctions) resetStore();
}
