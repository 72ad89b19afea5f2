import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES } from '../constants/theme.js';

export const ThemeContext = createContext(THEMES.light);

/** Returns the active theme: `{isDark, colors, shadows}`. */
export const useTheme = () => useContext(ThemeContext);

/** Returns a hook that gives the style sheet `buildStyles(theme)`, built once for each theme. */
export function createStylesHook(buildStyles) {
  const styleSheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!styleSheets.has(theme)) styleSheets.set(theme, StyleSheet.create(buildStyles(theme)));
    return styleSheets.get(theme);
  };
}
