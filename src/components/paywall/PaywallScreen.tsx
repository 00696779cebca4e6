import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { Tag } from '@/design-system/Tag';
import { Typography } from '@/design-system/Typography';
import { useIsPremium } from '@/hooks/useIsPremium';
import { formatMessage } from '@/i18n/formatMessage';
import { recordUsage } from '@/store/usageStore';

import { BenefitList } from './BenefitList';
import { BuyButton } from './BuyButton';
import { PremiumArtwork } from './PremiumArtwork';
import { usePurchaseActions } from './usePurchaseActions';
import { StackPage } from '../navigation/StackPage';
import { useLeaveScreen } from '../navigation/useLeaveScreen';

const REASONS = ['story', 'questions', 'scans'] as const;

type PaywallScreenProps = {
  /** The limit that the user met. Any value outside `REASONS` gives the general headline. */
  reason?: string;
};

export function PaywallScreen({ reason }: PaywallScreenProps): ReactNode {
  const leaveScreen = useLeaveScreen();
  const isPremium = useIsPremium();
  const { isBuying, isRestoring, buyProduct, restorePurchases } = usePurchaseActions(leaveScreen);
  useEffect(() => recordUsage('paywallOpened'), []);
  const topic = isPremium ? 'owned' : (REASONS.find((known) => known === reason) ?? 'general');
  return (
    <StackPage
      actions={
        !isPremium && (
          <PillButton
            variant="text"
            label={formatMessage('paywall.restore')}
            isLoading={isRestoring}
            onPress={restorePurchases}
          />
        )
      }
      footer={
        isPremium ? (
          <PillButton label={formatMessage('paywall.continue')} onPress={leaveScreen} />
        ) : (
          <BuyButton isBuying={isBuying} onBuy={buyProduct} />
        )
      }
    >
      <ScrollView contentContainerClassName="grow justify-center gap-4 px-margin pb-2">
        <PremiumArtwork />
        <View className="items-center gap-1">
          <Tag icon="star" color="accent" label={formatMessage('paywall.name')} />
          <Typography accessibilityRole="header" variant="title" align="center">
            {formatMessage(`paywall.headlines.${topic}`)}
          </Typography>
          <Typography color="secondary" align="center">
            {formatMessage(`paywall.summaries.${topic}`)}
          </Typography>
        </View>
        <BenefitList />
        {!isPremium && (
          <Typography variant="caption" color="secondary" align="center">
            {formatMessage('paywall.terms')}
          </Typography>
        )}
      </ScrollView>
    </StackPage>
  );
}
