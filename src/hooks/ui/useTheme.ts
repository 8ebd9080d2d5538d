import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from '../../constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: Colors } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: COLORS[colorScheme] };
}

/** Builds a style sheet per colour scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
