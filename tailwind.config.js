const { PALETTES } = require('./src/ui/palette.ts');
const { lineHeightOf, phoneLineHeight, TYPE_SCALE } = require('./src/ui/type-scale.ts');

const rem = (px) => `${px / 16}rem`;
const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40, 48];

const forPhone = (process.env.NATIVEWIND_OS ?? 'web') !== 'web';
/** A phone needs none of these, and each adds a rule for every element, which slows a browser's redraws. */
const ON_EVERY_ELEMENT = [
  'preflight',
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];
const BORDER_SIDES = { t: ['top'], b: ['bottom'], x: ['left', 'right'], y: ['top', 'bottom'] };

/** Tailwind's own `border-s` and `border-e` reach a phone as left and right, whichever way the app runs. */
function borderWidths({ matchUtilities, theme }) {
  const onSides = (sides) => (width) => Object.fromEntries(sides.map((side) => [`border-${side}-width`, width]));
  const onEdge = (edge) => (width) => ({ [`${forPhone ? '-rn-border' : 'border-inline'}-${edge}-width`]: width });
  const widths = { values: theme('borderWidth'), type: ['line-width', 'length'] };
  matchUtilities({ border: (width) => ({ 'border-width': width }) }, widths);
  for (const [name, sides] of Object.entries(BORDER_SIDES))
    matchUtilities({ [`border-${name}`]: onSides(sides) }, widths);
  matchUtilities({ 'border-s': onEdge('start'), 'border-e': onEdge('end') }, widths);
}

/** `text-body`, and `text-body-arabic` with taller lines and without the tracking that would part joined letters. */
function fontSizes() {
  const sizes = Object.entries(TYPE_SCALE).flatMap(([variant, { size, tracking }]) =>
    [false, true].map((arabic) => {
      const line = lineHeightOf(variant, arabic);
      const lineHeight = rem(forPhone ? phoneLineHeight(line) : line);
      const letterSpacing = `${arabic ? 0 : tracking}px`;
      return [arabic ? `${variant}-arabic` : variant, [rem(size), { lineHeight, letterSpacing }]];
    }),
  );
  return Object.fromEntries(sizes);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `accentColor` would make a class of the tone "accent-ink".
  corePlugins: Object.fromEntries(['accentColor', 'borderWidth', ...ON_EVERY_ELEMENT].map((plugin) => [plugin, false])),
  plugins: [borderWidths],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((role) => [role, `var(--${role})`])),
    },
    // Type is in rem and space in px, so large text in a browser behaves as it does on a phone.
    fontSize: fontSizes(),
    fontFamily: {
      regular: ['Manrope_500Medium', 'IBMPlexSansArabic_400Regular', 'sans-serif'],
      strong: ['Manrope_700Bold', 'IBMPlexSansArabic_700Bold', 'sans-serif'],
      heavy: ['Manrope_800ExtraBold', 'IBMPlexSansArabic_700Bold', 'sans-serif'],
      'arabic-regular': ['IBMPlexSansArabic_400Regular', 'sans-serif'],
      'arabic-strong': ['IBMPlexSansArabic_700Bold', 'sans-serif'],
    },
    borderRadius: { none: '0px', chip: '10px', card: '20px', sheet: '28px', full: '999px' },
    spacing: {
      ...Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])),
      px: '1px',
      gutter: '22px',
      card: '18px',
      button: '54px',
    },
    extend: { maxWidth: { dialog: '400px', column: '620px', wide: '1040px' } },
  },
};
