import {
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { useTheme } from './ThemeProvider';
import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

/** Builds the style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (theme: Theme) => Styles): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  return function useThemedStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
