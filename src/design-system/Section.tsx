import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from './Typography';

type SectionProps = PropsWithChildren<{
  title: string;
  titleAlign?: 'start' | 'end';
  actions?: ReactNode;
}>;

export function Section({ title, titleAlign, actions, children }: SectionProps): ReactNode {
  return (
    <View className="mt-5">
      <View className="mb-1 min-h-11 flex-row items-center gap-2">
        <Typography
          accessibilityRole="header"
          variant="section"
          color="accent"
          align={titleAlign}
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
