import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A pressable area, such as a card or a row, that dims while pressed. */
export function Tappable({ className = '', ...pressableProps }: PressableProps): ReactNode {
  return (
    <Pressable
      accessibilityRole="button"
      className={`active:opacity-70 ${className}`}
      {...pressableProps}
    />
  );
}
