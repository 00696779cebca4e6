import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/design-system/Icon';
import { COLORS } from '@/design-system/tokens';

/** One half of a waveform, from the centre outward. */
const BAR_HEIGHTS = [44, 72, 36, 58, 84, 48, 26, 40, 18, 10];

type WaveformProps = { className: string };

function Waveform({ className }: WaveformProps): ReactNode {
  return (
    <View className={`items-center gap-1.5 ${className}`}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          className="w-1 rounded-full bg-accent"
          style={{ height, opacity: 1 - index / BAR_HEIGHTS.length }}
        />
      ))}
    </View>
  );
}

export function PremiumArtwork(): ReactNode {
  return (
    <View aria-hidden className="flex-row items-center justify-center gap-3">
      <Waveform className="flex-row-reverse" />
      <View className="rounded-full bg-selected p-2.5">
        <View className="h-20 w-20 items-center justify-center rounded-full bg-accent">
          <Icon name="headphones" size={36} color={COLORS.onAccent} />
        </View>
      </View>
      <Waveform className="flex-row" />
    </View>
  );
}
