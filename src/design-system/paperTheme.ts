import { configureFonts, type MD3Theme } from 'react-native-paper';

import { COLORS, FONT_FAMILIES, TYPE_SCALE } from './tokens';

/** Each weight is a family of its own, and letter spacing would break Arabic's joined letters. */
const regularFonts = configureFonts({
  config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
});

/** Does not extend `MD3DarkTheme`: importing that one name bundles every Paper component. */
export const PAPER_THEME: Pick<MD3Theme, 'dark' | 'fonts' | 'colors'> = {
  dark: true,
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
    primary: COLORS.accent,
    onPrimary: COLORS.onAccent,
    primaryContainer: COLORS.selected,
    onPrimaryContainer: COLORS.primary,
    secondary: COLORS.secondary,
    onSecondary: COLORS.background,
    secondaryContainer: COLORS.control,
    onSecondaryContainer: COLORS.primary,
    tertiary: COLORS.event,
    onTertiary: COLORS.background,
    tertiaryContainer: COLORS.raised,
    onTertiaryContainer: COLORS.primary,
    background: COLORS.background,
    onBackground: COLORS.primary,
    surface: COLORS.card,
    onSurface: COLORS.primary,
    surfaceVariant: COLORS.control,
    onSurfaceVariant: COLORS.secondary,
    surfaceDisabled: COLORS.line,
    onSurfaceDisabled: COLORS.disabled,
    outline: COLORS.outline,
    outlineVariant: COLORS.line,
    error: COLORS.danger,
    onError: COLORS.background,
    errorContainer: COLORS.raised,
    onErrorContainer: COLORS.danger,
    inverseSurface: COLORS.selected,
    inverseOnSurface: COLORS.primary,
    inversePrimary: COLORS.accent,
    shadow: COLORS.background,
    scrim: COLORS.background,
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
