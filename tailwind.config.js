const palette = require('./src/config/palette.json');

module.exports = {
  presets: [require('nativewind/preset')],
  // The tokens follow the scheme by themselves; the default, 'media', throws in the web dev server.
  darkMode: 'class',
  content: ['./{app,src}/**/*.{ts,tsx}'],
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(palette.light).map((name) => [name, `var(--${name})`]),
      ),
      fontFamily: {
        regular: ['Inter_400Regular'],
        strong: ['Inter_600SemiBold'],
        heavy: ['Inter_700Bold'],
      },
      borderRadius: { tile: '14px', control: '16px', row: '18px', card: '24px', sheet: '28px' },
    },
  },
};
