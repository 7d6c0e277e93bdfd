import { createContext, use } from 'react';

import { PALETTES, type ColorScheme, type Palette } from '../design/colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

/** The root subscribes to the system's appearance once, on behalf of every themed component. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: PALETTES[scheme] };
}
