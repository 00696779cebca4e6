import type { ComponentProps, ReactNode } from 'react';

import { FlatRow } from './FlatRow';
import { Icon } from './Icon';
import { COLORS } from './tokens';

type SelectionRowProps = Pick<
  ComponentProps<typeof FlatRow>,
  'label' | 'description' | 'leading'
> & {
  accessibilityRole: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
};

/** One option of a single or multiple choice. */
export function SelectionRow({ isSelected, ...rowProps }: SelectionRowProps): ReactNode {
  return (
    <FlatRow
      {...rowProps}
      accessibilityState={{ checked: isSelected }}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle'}
          size={22}
          color={isSelected ? COLORS.accent : COLORS.secondary}
        />
      }
    />
  );
}
