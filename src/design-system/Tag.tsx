import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type ColorName, COLORS, MAX_CONTROL_FONT_SCALE } from './tokens';
import { Typography } from './Typography';

type TagProps = { label: string; color: ColorName; icon?: IconName; isOverPhoto?: boolean };

/** The alpha channel, in hexadecimal, that turns the text color into the tag's background. */
const TINT_ALPHA = '22';

export function Tag({ label, color, icon, isOverPhoto }: TagProps): ReactNode {
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-0.5"
      style={{ backgroundColor: isOverPhoto ? COLORS.overlay : COLORS[color] + TINT_ALPHA }}
    >
      {icon && <Icon name={icon} size={13} color={COLORS[color]} />}
      <Typography
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Typography>
    </View>
  );
}
