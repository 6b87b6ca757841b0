import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { palette, type Scheme } from './src/theme/palette';

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const variables = (scheme: Scheme) =>
  Object.fromEntries(Object.entries(palette[scheme]).map(([name, hex]) => [`--${name}`, channels(hex)]));

export default {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's type file is empty
  presets: [require('nativewind/preset') as Config],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(palette.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
      fontFamily: { regular: ['Onest-Regular'], medium: ['Onest-Medium'], bold: ['Onest-Bold'] },
      maxWidth: { column: '720px' },
    },
  },
  // The font families carry the weight; Tailwind's classes of the same names would embolden them twice.
  corePlugins: { fontWeight: false },
  plugins: [plugin((api) => api.addBase({ ':root': variables('light'), '.dark:root': variables('dark') }))],
} satisfies Config;
