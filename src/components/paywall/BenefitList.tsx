import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import { Icon } from '@/design-system/Icon';
import { COLORS } from '@/design-system/tokens';
import { FREE_DAILY_LIMITS } from '@/domain/quota';
import { formatMessage } from '@/i18n/formatMessage';

export function BenefitList(): ReactNode {
  return (
    <View className="border-y border-line px-2 py-2">
      <FlatRow
        leading={<Icon name="headphones" size={22} color={COLORS.accent} />}
        label={formatMessage('paywall.benefits.stories')}
        description={formatMessage('paywall.benefits.storiesFree')}
      />
      <FlatRow
        leading={<Icon name="message-circle" size={22} color={COLORS.accent} />}
        label={formatMessage('paywall.benefits.questions')}
        description={formatMessage('paywall.benefits.dailyFree', {
          limit: FREE_DAILY_LIMITS.questions,
        })}
      />
      <FlatRow
        leading={<Icon name="camera" size={22} color={COLORS.accent} />}
        label={formatMessage('paywall.benefits.scans')}
        description={formatMessage('paywall.benefits.dailyFree', {
          limit: FREE_DAILY_LIMITS.scans,
        })}
      />
    </View>
  );
}
