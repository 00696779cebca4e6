import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTROL_FONT_SCALE } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';

import { BackButton } from './BackButton';
import { StoryBar } from '../story/StoryBar';

type StackPageProps = PropsWithChildren<{
  title?: string;
  actions?: ReactNode;
  footer?: ReactNode;
}>;

/** The frame of a pushed screen: safe areas, Back, a title, the story bar and a fixed footer. */
export function StackPage({ title, actions, footer, children }: StackPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="flex-row items-center gap-3 px-margin py-3">
        <BackButton />
        <Typography
          accessibilityRole="header"
          variant="section"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="flex-1"
        >
          {title}
        </Typography>
        {actions}
      </View>
      <View className="flex-1">{children}</View>
      <StoryBar />
      {footer && <View className="border-t border-line px-margin py-3">{footer}</View>}
    </View>
  );
}
