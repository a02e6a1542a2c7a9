const { PALETTES } = require('./constants/colors');
const { MAX_CONTENT_WIDTH } = require('./constants/layout');

const colors = Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { maxWidth: { content: `${MAX_CONTENT_WIDTH}px` } },
  },
};
