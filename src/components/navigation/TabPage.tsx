import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Typography } from '@/design-system/Typography';

type TabPageProps = PropsWithChildren<{ title: string; actions?: ReactNode }>;

/** The frame of a tab: the top safe area and a large title. */
export function TabPage({ title, actions, children }: TabPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-2 px-margin py-3">
        <Typography
          accessibilityRole="header"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.6}
          className="flex-1"
        >
          {title}
        </Typography>
        {actions}
      </View>
      {children}
    </View>
  );
}
