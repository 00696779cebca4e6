import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { Tag } from '@/design-system/Tag';
import { formatMessage } from '@/i18n/formatMessage';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type PhotoCounterProps = {
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
};

/** Shows which photo is on screen. A screen reader adjusts it in place of swiping. */
export function PhotoCounter({ index, photoCount, onIndexChange }: PhotoCounterProps): ReactNode {
  if (photoCount < 2) return null;
  const text = formatMessage('gallery.counter', { current: index + 1, total: photoCount });
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={formatMessage('gallery.photo')}
      accessibilityValue={{ text }}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const step = nativeEvent.actionName === 'increment' ? 1 : -1;
        onIndexChange(clamp(index + step, 0, photoCount - 1));
      }}
    >
      <Tag isOverPhoto color="primary" label={text} />
    </View>
  );
}
