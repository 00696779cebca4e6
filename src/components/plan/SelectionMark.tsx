import type { ReactNode } from 'react';

import { Icon } from '@/design-system/Icon';
import { COLORS } from '@/design-system/tokens';

type SelectionMarkProps = { isSelected: boolean };

export function SelectionMark({ isSelected }: SelectionMarkProps): ReactNode {
  return isSelected ? (
    <Icon name="check-circle" size={22} color={COLORS.accent} />
  ) : (
    <Icon name="circle" size={22} />
  );
}
