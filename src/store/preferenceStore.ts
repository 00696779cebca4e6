import type { LocalDatabase } from '@/database/localDatabase';
import { writePreferences } from '@/database/preferenceRepository';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';

import { createResettableStore } from './resettableStore';
import { reportWriteFailure } from './writeFailure';

/** The in-memory copy of the stored preferences, filled before the first screen renders. */
export const usePreferenceStore = createResettableStore<Preferences>(DEFAULT_PREFERENCES);

/** Applies `changes` at once and stores them. A failed write is undone, shown, and resolves to false. */
export async function savePreferences(
  database: LocalDatabase,
  changes: Partial<Preferences>,
): Promise<boolean> {
  const previousEntries = Object.entries(usePreferenceStore.getState()).filter(
    ([name]) => name in changes,
  );
  usePreferenceStore.setState(changes);
  try {
    await writePreferences(database, changes);
    return true;
  } catch {
    usePreferenceStore.setState(Object.fromEntries(previousEntries));
    reportWriteFailure();
    return false;
  }
}
