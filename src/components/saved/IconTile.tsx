import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/design-system/Icon';
import { COLORS } from '@/design-system/tokens';

type IconTileProps = { icon: IconName; size: number };

/** An icon in the shape of a thumbnail. */
export function IconTile({ icon, size }: IconTileProps): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-[14px] bg-control"
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={22} color={COLORS.accent} />
    </View>
  );
}
