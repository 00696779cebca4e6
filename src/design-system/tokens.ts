/** The one source of the look. It feeds both Tailwind's configuration and Paper's theme. */

export const COLORS = {
  background: '#0A0E22',
  card: '#121731',
  control: '#1B2142',
  raised: '#232A55',
  line: '#262C4F',
  outline: '#5B6390',
  accent: '#FFC857',
  onAccent: '#1A1300',
  selected: '#3B2A7A',
  primary: '#FFFFFF',
  secondary: '#A9AFC7',
  disabled: '#7A81A3',
  open: '#7EE2A0',
  danger: '#FF9C94',
  walk: '#5EE0C1',
  event: '#C9A7FF',
  overlay: 'rgba(10, 14, 34, 0.86)',
  backdrop: 'rgba(3, 5, 16, 0.72)',
} as const;

export type ColorName = keyof typeof COLORS;

export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic_400Regular',
  strong: 'IBMPlexSansArabic_600SemiBold',
} as const;

/** Line heights leave room for Arabic ascenders and descenders. */
export const TYPE_SCALE = {
  title: { fontSize: 30, lineHeight: 44 },
  longTitle: { fontSize: 23, lineHeight: 33 },
  section: { fontSize: 20, lineHeight: 30 },
  heading: { fontSize: 18, lineHeight: 27 },
  reading: { fontSize: 16, lineHeight: 26 },
  body: { fontSize: 15, lineHeight: 23 },
  caption: { fontSize: 13, lineHeight: 20 },
  tab: { fontSize: 11, lineHeight: 17 },
} as const;

export const SCREEN_MARGIN = 20;
export const CARD_RADIUS = 20;
export const PILL_RADIUS = 999;
export const TOUCH_TARGET_SIZE = 44;

/** Paper keeps a control's label on one line, so it scales less than running text. */
export const MAX_CONTROL_FONT_SCALE = 1.5;
