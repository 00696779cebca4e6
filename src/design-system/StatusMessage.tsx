import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { COLORS } from './tokens';
import { Typography } from './Typography';

type StatusMessageProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  description?: string;
}>;

/** An empty, offline or permission state. `children` are the buttons that lead out of it. */
export function StatusMessage({
  icon,
  title,
  description,
  children,
}: StatusMessageProps): ReactNode {
  return (
    <View accessibilityLiveRegion="polite" className="items-center gap-2 px-margin py-8">
      <View className="mb-2 rounded-full bg-card p-2.5">
        <View className="h-16 w-16 items-center justify-center rounded-full bg-raised">
          <Icon name={icon} size={28} color={COLORS.accent} />
        </View>
      </View>
      <Typography accessibilityRole="header" variant="heading" align="center">
        {title}
      </Typography>
      {description ? (
        <Typography color="secondary" align="center">
          {description}
        </Typography>
      ) : null}
      <View className="mt-3 gap-2">{children}</View>
    </View>
  );
}
