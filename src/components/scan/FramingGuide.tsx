import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';

/** A quarter of a rounded frame. `alignment` picks which quarter shows through the clipped box. */
type CornerProps = { alignment: string };

function Corner({ alignment }: CornerProps): ReactNode {
  return (
    <View className={`h-10 w-10 overflow-hidden ${alignment}`}>
      <View className="h-20 w-20 rounded-card border-[3px] border-accent" />
    </View>
  );
}

/** Corner marks and a hint over the viewfinder. The photo is not cropped to them. */
export function FramingGuide(): ReactNode {
  return (
    <View pointerEvents="none" className="flex-1 justify-center gap-4 px-8">
      <View className="max-h-96 flex-1 justify-between">
        <View className="flex-row justify-between">
          <Corner alignment="items-start justify-start" />
          <Corner alignment="items-end justify-start" />
        </View>
        <View className="flex-row justify-between">
          <Corner alignment="items-start justify-end" />
          <Corner alignment="items-end justify-end" />
        </View>
      </View>
      <View className="self-center rounded-card bg-overlay px-4 py-2">
        <Typography variant="caption" align="center">
          {formatMessage('scan.camera.hint')}
        </Typography>
      </View>
    </View>
  );
}
