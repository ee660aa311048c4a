import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, getColors } from '@/constants/theme';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: getColors('light', 'green'),
  isDark: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByPalette = new WeakMap<Colors, Styles>();

  return function useStyles(): Styles {
    const { colors } = useTheme();
    const styles = stylesByPalette.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByPalette.set(colors, styles);
    return styles;
  };
}
