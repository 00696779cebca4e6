import type { ReactNode } from 'react';
import { Button, type ButtonProps } from 'react-native-paper';

import type { IconName } from './Icon';
import { COLORS, MAX_CONTROL_FONT_SCALE, PILL_RADIUS, TOUCH_TARGET_SIZE } from './tokens';

const VARIANT_PROPS = {
  primary: { mode: 'contained', contentStyle: { minHeight: 48 } },
  outlined: { mode: 'outlined', textColor: COLORS.primary, contentStyle: { minHeight: 46 } },
  tonal: { mode: 'contained-tonal' },
  text: { mode: 'text' },
  danger: { mode: 'text', textColor: COLORS.danger },
} satisfies Record<string, Partial<ButtonProps>>;

type PillButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_PROPS;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Takes a share of the spare width in a row, in place of fixed padding. */
  isGrowing?: boolean;
};

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isDisabled,
  isLoading,
  isGrowing,
}: PillButtonProps): ReactNode {
  return (
    <Button
      icon={icon}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled || isLoading}
      loading={isLoading}
      compact={isGrowing}
      onPress={() => onPress()}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={{ borderRadius: PILL_RADIUS, flexGrow: isGrowing ? 1 : 0 }}
      contentStyle={{ minHeight: TOUCH_TARGET_SIZE }}
      {...VARIANT_PROPS[variant]}
    >
      {label}
    </Button>
  );
}
