import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { Section } from '@/design-system/Section';
import { Typography } from '@/design-system/Typography';
import { useAiProviderName } from '@/hooks/useAiProviderName';
import { useLinks } from '@/hooks/useLinks';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';

import { StackPage } from '../navigation/StackPage';

const TOPICS = ['phone', 'location', 'ai', 'telemetry', 'installId', 'others'] as const;

export function PrivacyScreen(): ReactNode {
  const { privacyPolicyUrl } = useServices().buildConfig;
  const { openUrl } = useLinks();
  const provider = useAiProviderName();
  return (
    <StackPage
      title={formatMessage('privacy.title')}
      footer={
        privacyPolicyUrl ? (
          <PillButton
            variant="outlined"
            icon="external-link"
            label={formatMessage('privacy.policy')}
            onPress={() => openUrl(privacyPolicyUrl)}
          />
        ) : null
      }
    >
      <ScrollView contentContainerClassName="px-margin pb-8">
        <Typography variant="reading">{formatMessage('privacy.introduction')}</Typography>
        {TOPICS.map((topic) => (
          <Section key={topic} title={formatMessage(`privacy.${topic}.title`)}>
            <Typography color="secondary">
              {formatMessage(`privacy.${topic}.text`, { provider })}
            </Typography>
          </Section>
        ))}
      </ScrollView>
    </StackPage>
  );
}
