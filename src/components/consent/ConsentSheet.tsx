import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import { PillButton } from '@/design-system/PillButton';
import { Sheet } from '@/design-system/Sheet';
import { Typography } from '@/design-system/Typography';
import { useAiProviderName } from '@/hooks/useAiProviderName';
import { formatMessage } from '@/i18n/formatMessage';

export type ConsentSheetProps = { isOpen: boolean; onAgree: () => void; onDecline: () => void };

export function ConsentSheet({ isOpen, onAgree, onDecline }: ConsentSheetProps): ReactNode {
  const provider = useAiProviderName();
  return (
    <Sheet title={formatMessage('ask.consent.title')} isOpen={isOpen} onClose={onDecline}>
      <Typography color="secondary" className="mb-1">
        {formatMessage('ask.consent.description', { provider })}
      </Typography>
      <FlatRow icon="message-circle" label={formatMessage('ask.consent.questions')} />
      <FlatRow icon="camera" label={formatMessage('ask.consent.photos')} />
      <FlatRow icon="navigation" label={formatMessage('ask.consent.location')} />
      <Typography color="secondary" className="mt-1">
        {formatMessage('ask.consent.withdrawal')}
      </Typography>
      <FlatRow
        accessibilityRole="link"
        icon="shield"
        labelColor="accent"
        label={formatMessage('ask.consent.privacy')}
        onPress={() => router.navigate('/privacy')}
      />
      <View className="mt-2 gap-1">
        <PillButton label={formatMessage('ask.consent.agree')} onPress={onAgree} />
        <PillButton
          variant="text"
          label={formatMessage('ask.consent.decline')}
          onPress={onDecline}
        />
      </View>
    </Sheet>
  );
}
