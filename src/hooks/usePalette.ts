import { useColorScheme } from 'react-native';

import palette from '@/config/palette.json';

export type Palette = typeof palette.light;
export type Token = keyof Palette;

/** For what cannot take a class name: icons, SVG and the navigator. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palette.dark : palette.light;
}
