import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/design-system/Icon';
import { COLORS } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';

type RouteProblemProps = PropsWithChildren<{ icon: IconName; title: string; details: string[] }>;

/** A status message that is short enough for the panel under a map. `children` is its button. */
export function RouteProblem({ icon, title, details, children }: RouteProblemProps): ReactNode {
  return (
    <View accessibilityLiveRegion="polite" className="mt-2 gap-3 rounded-card bg-control p-4">
      <View className="flex-row items-center gap-3.5">
        <Icon name={icon} size={24} color={COLORS.accent} />
        <View className="flex-1">
          <Typography accessibilityRole="header" variant="bodyStrong">
            {title}
          </Typography>
          {details.map((detail) => (
            <Typography key={detail} variant="caption" color="secondary">
              {detail}
            </Typography>
          ))}
        </View>
      </View>
      {children}
    </View>
  );
}
