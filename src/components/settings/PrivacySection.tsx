import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FlatRow } from '@/design-system/FlatRow';
import { Section } from '@/design-system/Section';
import { SwitchRow } from '@/design-system/SwitchRow';
import { useAiProviderName } from '@/hooks/useAiProviderName';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { savePreferences, usePreferenceStore } from '@/store/preferenceStore';

import { ClearDataRow } from './ClearDataRow';

export function PrivacySection(): ReactNode {
  const { database } = useServices();
  const provider = useAiProviderName();
  const hasAiConsent = usePreferenceStore((preferences) => preferences.hasAiConsent);
  const isTelemetryEnabled = usePreferenceStore((preferences) => preferences.isTelemetryEnabled);
  return (
    <Section title={formatMessage('settings.sections.privacy')}>
      <SwitchRow
        icon="message-circle"
        label={formatMessage('settings.aiConsent.title')}
        description={formatMessage('settings.aiConsent.description', { provider })}
        isOn={hasAiConsent}
        onChange={(isOn) => savePreferences(database, { hasAiConsent: isOn })}
      />
      <SwitchRow
        icon="bar-chart-2"
        label={formatMessage('settings.telemetry.title')}
        description={formatMessage('settings.telemetry.description')}
        isOn={isTelemetryEnabled}
        onChange={(isOn) => savePreferences(database, { isTelemetryEnabled: isOn })}
      />
      <FlatRow
        icon="shield"
        label={formatMessage('privacy.title')}
        onPress={() => router.navigate('/privacy')}
      />
      <ClearDataRow />
    </Section>
  );
}
