import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather';
import type { ReactNode } from 'react';
import { I18nManager } from 'react-native';

import { COLORS } from './tokens';

export type IconName = FeatherIconName;

/** Icons that point along the reading direction. Turn arrows point in the street and never flip. */
const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'external-link',
];

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

type IconProps = { name: IconName; color?: string; size?: number };

export function Icon({ name, color = COLORS.secondary, size = 20 }: IconProps): ReactNode {
  const isMirrored = I18nManager.isRTL && DIRECTIONAL_ICONS.includes(name);
  return (
    <Feather
      aria-hidden
      testID={`icon-${name}`}
      name={name}
      color={color}
      size={size}
      style={isMirrored ? MIRRORED_STYLE : undefined}
    />
  );
}
