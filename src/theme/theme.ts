import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_PALETTE, IMMERSIVE_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

export interface Theme {
  isDark: boolean;
  colors: Palette;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_PALETTE };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_PALETTE };
export const IMMERSIVE_THEME: Theme = { isDark: true, colors: IMMERSIVE_PALETTE };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme, created once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme.colors));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
