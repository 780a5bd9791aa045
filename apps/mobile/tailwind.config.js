const path = require('node:path');

const { LIGHT_COLORS } = require('./src/theme/colors');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      ...Object.fromEntries(Object.keys(LIGHT_COLORS).map((token) => [token, `var(--${token})`])),
      transparent: 'transparent',
    },
    extend: {
      borderRadius: { card: '24px', row: '20px', control: '16px' },
    },
  },
};
