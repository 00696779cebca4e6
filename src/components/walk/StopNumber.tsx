import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/design-system/Typography';

type StopNumberProps = { value: number; isCurrent: boolean };

export function StopNumber({ value, isCurrent }: StopNumberProps): ReactNode {
  return (
    <View
      className={`h-7 w-7 items-center justify-center rounded-full ${isCurrent ? 'bg-accent' : 'bg-walk'}`}
    >
      <Typography variant="captionStrong" color="background" maxFontSizeMultiplier={1.2}>
        {value}
      </Typography>
    </View>
  );
}
