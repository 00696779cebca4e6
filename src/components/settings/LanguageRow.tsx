import type { ReactNode } from 'react';

import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';
import type { Services } from '@/services/services';
import { useServices } from '@/services/servicesContext';
import { closeStory } from '@/services/storyPlayer';
import { savePreferences, usePreferenceStore } from '@/store/preferenceStore';
import type { Language } from '@contract/common';

import { ChoiceRow } from './ChoiceRow';

/** Each language is named in itself, so that its readers find it from the other one. */
const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'ar', label: 'العربية' },
];

/** Reloads even if the direction is already right, because mounted screens hold text in the old language. */
async function changeLanguage(
  { database, deviceLocale, speech }: Services,
  language: Language,
): Promise<void> {
  if (!(await savePreferences(database, { language, reloadedForLanguage: language }))) return;
  // Native speech would outlive the reload, with no control left to stop it.
  closeStory(speech);
  deviceLocale.setRightToLeft(language === 'ar');
  await deviceLocale.reloadApp();
}

export function LanguageRow(): ReactNode {
  const services = useServices();
  const language = usePreferenceStore((preferences) => preferences.language);
  const needsRestart = services.deviceLocale.isRightToLeft() !== (language === 'ar');
  return (
    <>
      <ChoiceRow
        icon="globe"
        label={formatMessage('settings.language.title')}
        options={LANGUAGE_OPTIONS}
        value={language}
        notice={formatMessage('settings.language.reloadNotice')}
        onChange={(newLanguage) => changeLanguage(services, newLanguage)}
      />
      {needsRestart && (
        <Typography variant="caption" color="accent" className="ps-8">
          {formatMessage('settings.language.restartHint')}
        </Typography>
      )}
    </>
  );
}
