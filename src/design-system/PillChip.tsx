import type { ReactNode } from 'react';
import { Chip } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { COLORS, FONT_FAMILIES, MAX_CONTROL_FONT_SCALE, PILL_RADIUS, TYPE_SCALE } from './tokens';

type PillChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accessibilityLabel?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
};

export function PillChip({
  label,
  onPress,
  icon,
  accessibilityLabel = label,
  isSelected = false,
  isDisabled,
}: PillChipProps): ReactNode {
  return (
    <Chip
      icon={icon && (() => <Icon name={icon} size={15} color={COLORS.accent} />)}
      accessibilityLabel={accessibilityLabel}
      selected={isSelected}
      showSelectedCheck={false}
      disabled={isDisabled}
      onPress={() => onPress()}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={{
        borderRadius: PILL_RADIUS,
        borderWidth: 1,
        borderColor: isSelected ? COLORS.accent : COLORS.control,
        backgroundColor: isSelected ? COLORS.selected : COLORS.control,
      }}
      textStyle={{
        ...TYPE_SCALE.caption,
        marginVertical: 12,
        fontFamily: isSelected ? FONT_FAMILIES.strong : FONT_FAMILIES.regular,
      }}
    >
      {label}
    </Chip>
  );
}
