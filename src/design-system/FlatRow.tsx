import type { ReactNode } from 'react';
import { type AccessibilityRole, type AccessibilityState, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { type ColorName, COLORS } from './tokens';
import { Typography } from './Typography';

type FlatRowProps = {
  label: string;
  icon?: IconName;
  /** Takes the position of `icon`, for example a thumbnail. */
  leading?: ReactNode;
  labelColor?: ColorName;
  description?: string;
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityRole?: AccessibilityRole;
  accessibilityState?: AccessibilityState;
};

const ROW_CLASSES = 'min-h-12 flex-row items-center gap-3 py-2';

export function FlatRow({
  label,
  icon,
  leading,
  labelColor,
  description,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-right" size={18} />,
  accessibilityRole = 'button',
  accessibilityState,
}: FlatRowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} color={labelColor && COLORS[labelColor]} /> : leading}
      <View className="min-w-[30%] flex-1">
        <Typography color={labelColor}>{label}</Typography>
        {description ? (
          <Typography variant="caption" color="secondary">
            {description}
          </Typography>
        ) : null}
      </View>
      {value ? (
        <Typography color="secondary" align="end" className="shrink">
          {value}
        </Typography>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress)
    return (
      <View accessible={!trailing} className={ROW_CLASSES}>
        {content}
      </View>
    );
  return (
    <Tappable
      accessibilityRole={accessibilityRole}
      accessibilityLabel={[label, value, description].filter(Boolean).join(', ')}
      accessibilityState={accessibilityState}
      className={ROW_CLASSES}
      onPress={() => onPress()}
    >
      {content}
    </Tappable>
  );
}
