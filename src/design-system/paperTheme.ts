import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { COLORS, FONT_FAMILIES, TYPE_SCALE } from './tokens';

/** Each weight is a family of its own, and letter spacing would break Arabic's joined letters. */
const regularFonts = configureFonts({
  config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
});

export const PAPER_THEME: MD3Theme = {
  ...MD3DarkTheme,
  fonts: {
    ...regularFonts,
    labelLarge: { ...regularFonts.labelLarge, fontFamily: FONT_FAMILIES.strong, lineHeight: 22 },
    headlineSmall: {
      ...regularFonts.headlineSmall,
      ...TYPE_SCALE.section,
      fontFamily: FONT_FAMILIES.strong,
    },
  },
  colors: {
    ...MD3DarkTheme.colors,
    primary: COLORS.accent,
    onPrimary: COLORS.onAccent,
    secondaryContainer: COLORS.control,
    onSecondaryContainer: COLORS.primary,
    background: COLORS.background,
    surface: COLORS.card,
    onSurface: COLORS.primary,
    surfaceVariant: COLORS.control,
    onSurfaceVariant: COLORS.secondary,
    outline: COLORS.outline,
    outlineVariant: COLORS.line,
    error: COLORS.danger,
    inverseSurface: COLORS.selected,
    inverseOnSurface: COLORS.primary,
    inversePrimary: COLORS.accent,
    backdrop: COLORS.backdrop,
    elevation: {
      level0: 'transparent',
      level1: COLORS.card,
      level2: COLORS.card,
      level3: COLORS.control,
      level4: COLORS.raised,
      level5: COLORS.raised,
    },
  },
};
