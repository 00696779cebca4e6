import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/design-system/Icon';
import { PillButton } from '@/design-system/PillButton';
import { COLORS } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';

type MapNoticeProps = {
  icon: IconName;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
};

/** A message that floats over a map and leaves it usable. */
export function MapNotice({ icon, title, description, action }: MapNoticeProps): ReactNode {
  return (
    <View
      accessibilityLiveRegion="polite"
      className="min-h-12 flex-row items-center gap-3 rounded-card border border-line bg-card py-2 pe-2 ps-4"
    >
      <Icon name={icon} size={18} color={COLORS.accent} />
      <View className="flex-1">
        <Typography variant="captionStrong">{title}</Typography>
        {description ? (
          <Typography variant="caption" color="secondary">
            {description}
          </Typography>
        ) : null}
      </View>
      {action && <PillButton variant="text" {...action} />}
    </View>
  );
}
