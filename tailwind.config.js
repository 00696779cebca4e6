const {
  CARD_RADIUS,
  COLORS,
  FONT_FAMILIES,
  SCREEN_MARGIN,
  TYPE_SCALE,
} = require('./src/design-system/tokens');

const fontSize = Object.fromEntries(
  Object.entries(TYPE_SCALE).map(([name, style]) => [
    name,
    [`${style.fontSize}px`, `${style.lineHeight}px`],
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,src,dev/fakes}/**/*.tsx', './dev/{phone,browser}/*.tsx'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: COLORS,
      fontSize,
      fontFamily: { regular: FONT_FAMILIES.regular, strong: FONT_FAMILIES.strong },
      spacing: { margin: `${SCREEN_MARGIN}px` },
      borderRadius: { card: `${CARD_RADIUS}px` },
    },
  },
};
