import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Icon } from '@/design-system/Icon';
import { Tappable } from '@/design-system/Tappable';
import { COLORS, MAX_CONTROL_FONT_SCALE } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';

import { useAutoPlay } from './useAutoPlay';

export function AutoPlaySwitch(): ReactNode {
  const { isOn, isAvailable, toggleAutoPlay } = useAutoPlay();
  const label = formatMessage('walk.autoPlay.label');
  const color = isAvailable ? 'primary' : 'secondary';
  return (
    <Tappable
      accessibilityRole="switch"
      accessibilityLabel={label}
      aria-checked={isOn}
      disabled={!isAvailable}
      className={`min-h-[44px] flex-row items-center gap-2 rounded-full border px-3.5 ${isOn ? 'border-accent bg-selected' : 'border-control bg-control'}`}
      onPress={toggleAutoPlay}
    >
      <Icon name="headphones" size={16} color={COLORS[color]} />
      <Typography
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Typography>
      <View aria-hidden pointerEvents="none">
        <Switch value={isOn} disabled={!isAvailable} />
      </View>
    </Tappable>
  );
}
