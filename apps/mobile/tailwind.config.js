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
    fontSize: {
      small: ['12px', '16px'],
      caption: ['13px', '18px'],
      body: ['15px', '22px'],
      section: ['17px', '24px'],
      headword: ['21px', '30px'],
      title: ['28px', '38px'],
      display: ['36px', '48px'],
      card: ['50px', '66px'],
    },
    extend: {
      borderRadius: { card: '24px', row: '20px', control: '16px' },
    },
  },
};
