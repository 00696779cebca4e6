import type { LocalDatabase } from '@/database/localDatabase';
import { writePreferences } from '@/database/preferenceRepository';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';

import { createResettableStore } from './resettableStore';
import { reportWriteFailure } from './writeFailure';

/** The in-memory copy of the stored preferences, filled before the first screen renders. */
export const usePreferenceStore = createResettableStore<Preferences>(DEFAULT_PREFERENCES);

/** Stores `changes`, then applies them. Resolves to false after telling the user of a failed write. */
export async function savePreferences(
  database: LocalDatabase,
  changes: Partial<Preferences>,
): Promise<boolean> {
  try {
    await writePreferences(database, changes);
  } catch {
    reportWriteFailure();
    return false;
  }
  usePreferenceStore.setState(changes);
  return true;
}
