const { PALETTES } = require('./src/ui/palette.ts');

const rem = (px) => `${px / 16}rem`;
const size = (px, line, letterSpacing = '0px') => [rem(px), { lineHeight: rem(line), letterSpacing }];
const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40, 48];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((role) => [role, `var(--${role})`])),
    },
    // Type is in rem and space in px, so large text in a browser behaves as it does on a phone.
    fontSize: {
      display: size(40, 48, '-1px'),
      title: size(30, 36, '-0.9px'),
      large: size(22, 29, '-0.3px'),
      heading: size(17, 23, '-0.2px'),
      row: size(16, 22),
      body: size(15, 21),
      label: size(13, 18),
      caption: size(12.5, 18),
    },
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
