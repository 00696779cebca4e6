import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import { Section } from '@/design-system/Section';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';

import { GeneralSection } from './GeneralSection';
import { PremiumSection } from './PremiumSection';
import { PrivacySection } from './PrivacySection';
import { StackPage } from '../navigation/StackPage';

export function SettingsScreen(): ReactNode {
  const { appVersion } = useServices().buildConfig;
  return (
    <StackPage title={formatMessage('settings.title')}>
      <ScrollView contentContainerClassName="px-margin pb-8">
        <GeneralSection />
        <PremiumSection />
        <PrivacySection />
        <Section title={formatMessage('settings.sections.about')}>
          <FlatRow
            icon="book-open"
            label={formatMessage('settings.credits.title')}
            onPress={() => router.navigate('/credits')}
          />
          <FlatRow icon="info" label={formatMessage('settings.version')} value={appVersion} />
        </Section>
      </ScrollView>
    </StackPage>
  );
}
