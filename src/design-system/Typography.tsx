import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, COLORS, MAX_CONTROL_FONT_SCALE } from './tokens';

const VARIANT_CLASSES = {
  title: 'font-strong text-title',
  longTitle: 'font-strong text-longTitle',
  section: 'font-strong text-section',
  heading: 'font-strong text-heading',
  reading: 'font-regular text-reading',
  body: 'font-regular text-body',
  bodyStrong: 'font-strong text-body',
  caption: 'font-regular text-caption',
  captionStrong: 'font-strong text-caption',
  tab: 'font-strong text-tab',
} as const;

/** React Native mirrors `left` and `right` under a right-to-left layout. */
const ALIGN_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' } as const;

type TypographyProps = Omit<TextProps, 'style'> & {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  align?: keyof typeof ALIGN_CLASSES;
};

export function Typography({
  variant = 'body',
  color = 'primary',
  align = 'start',
  className = '',
  ...textProps
}: TypographyProps): ReactNode {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${ALIGN_CLASSES[align]} ${className}`}
      style={{ color: COLORS[color] }}
      maxFontSizeMultiplier={
        variant === 'title' || variant === 'longTitle' ? MAX_CONTROL_FONT_SCALE : undefined
      }
      {...textProps}
    />
  );
}
