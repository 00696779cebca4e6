import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { WalkProgress } from '@/domain/walkProgress';

type ProgressSegmentsProps = { progress: WalkProgress };

/** One segment for each stop. It repeats the text beside it, so screen readers skip it. */
export function ProgressSegments({ progress }: ProgressSegmentsProps): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1">
      {progress.walk.stops.map((_stop, stopIndex) => (
        <View
          key={stopIndex}
          className={`h-1 flex-1 rounded-full ${stopIndex <= progress.currentIndex ? 'bg-walk' : 'bg-outline/40'}`}
        />
      ))}
    </View>
  );
}
