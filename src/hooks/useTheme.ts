import { useColorScheme } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from '../design/colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

export function useTheme(): Theme {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { scheme, colors: PALETTES[scheme] };
}
