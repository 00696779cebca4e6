import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { FlatRow } from '@/design-system/FlatRow';
import { Icon } from '@/design-system/Icon';
import { Section } from '@/design-system/Section';
import { COLORS } from '@/design-system/tokens';
import { useIsPremium } from '@/hooks/useIsPremium';
import { formatMessage } from '@/i18n/formatMessage';

import { usePurchaseActions } from '../paywall/usePurchaseActions';

export function PremiumSection(): ReactNode {
  const isPremium = useIsPremium();
  const { isRestoring, restorePurchases } = usePurchaseActions();
  const description = formatMessage('settings.premium.benefits');
  return (
    <Section title={formatMessage('settings.sections.premium')}>
      {isPremium ? (
        <FlatRow
          icon="star"
          label={formatMessage('paywall.headlines.owned')}
          description={description}
          trailing={<Icon name="check-circle" color={COLORS.open} />}
        />
      ) : (
        <FlatRow
          icon="star"
          label={formatMessage('settings.premium.upgrade')}
          description={description}
          onPress={() => router.navigate('/paywall')}
        />
      )}
      <FlatRow
        icon="rotate-ccw"
        label={formatMessage('paywall.restore')}
        trailing={isRestoring ? <ActivityIndicator size={18} /> : null}
        accessibilityState={{ busy: isRestoring }}
        onPress={restorePurchases}
      />
    </Section>
  );
}
