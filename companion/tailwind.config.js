const { PALETTES } = require('../src/ui/palette.ts');
const { theme } = require('../tailwind.config.js');

const variables = (mode) => ({
  ':root': {
    colorScheme: mode,
    ...Object.fromEntries(Object.entries(PALETTES[mode]).map(([role, colour]) => [`--${role}`, colour])),
  },
});

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./**/*.tsx'] },
  theme,
  plugins: [
    ({ addBase }) => addBase({ ...variables('light'), '@media (prefers-color-scheme: dark)': variables('dark') }),
  ],
};
