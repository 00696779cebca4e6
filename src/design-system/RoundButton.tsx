import type { ReactNode } from 'react';
import { IconButton } from 'react-native-paper';

import type { IconName } from './Icon';
import { COLORS, PILL_RADIUS, TOUCH_TARGET_SIZE } from './tokens';

const VARIANT_COLORS = {
  control: { containerColor: COLORS.control, iconColor: COLORS.primary },
  accent: { containerColor: COLORS.accent, iconColor: COLORS.onAccent },
  /** For a button over a photo or a map. */
  overlay: { containerColor: COLORS.overlay, iconColor: COLORS.primary },
  plain: { containerColor: 'transparent', iconColor: COLORS.secondary },
} as const;

type RoundButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  isLoading?: boolean;
};

export function RoundButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'control',
  isDisabled,
  isLoading,
}: RoundButtonProps): ReactNode {
  return (
    <IconButton
      icon={icon}
      mode={variant === 'plain' ? undefined : 'contained'}
      size={20}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      loading={isLoading}
      onPress={() => onPress()}
      hitSlop={0}
      style={{
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        borderRadius: PILL_RADIUS,
        margin: 0,
      }}
      {...VARIANT_COLORS[variant]}
    />
  );
}
