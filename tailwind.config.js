const path = require('node:path');

const { PALETTES, getColorClassName } = require('./constants/theme');

const colorClassNames = Object.keys(PALETTES.light).map(getColorClassName);

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  // Absolute, because the dev project root shares this file.
  content: ['app/**/*.tsx', 'components/**/*.{ts,tsx}'].map((pattern) => path.join(__dirname, pattern)),
  presets: [require('nativewind/preset')],
  theme: {
    // AppearanceScope sets these variables, so no class needs a dark variant.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorClassNames.map((name) => [name, `var(--color-${name})`])),
    },
    extend: { borderRadius: { row: '12px', control: '16px', card: '24px' } },
  },
};
