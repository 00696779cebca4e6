import { readPreferences, writePreferences } from '@/database/preferenceRepository';
import { setLanguage } from '@/i18n/formatMessage';
import type { Services } from '@/services/services';
import { usePreferenceStore } from '@/store/preferenceStore';

/** Applies the stored preferences, and reloads the app once if the layout direction must change. */
export async function restorePreferences({ database, deviceLocale }: Services): Promise<void> {
  const storedPreferences = await readPreferences(database);
  const language = storedPreferences.language ?? deviceLocale.getDeviceLanguage();
  usePreferenceStore.setState({ ...storedPreferences, language });
  setLanguage(language);

  const isRightToLeft = language === 'ar';
  deviceLocale.setRightToLeft(isRightToLeft);
  const reloadedForLanguage = deviceLocale.isRightToLeft() === isRightToLeft ? null : language;
  if (reloadedForLanguage === (storedPreferences.reloadedForLanguage ?? null)) return;
  await writePreferences(database, { reloadedForLanguage });
  if (reloadedForLanguage) await deviceLocale.reloadApp();
}
