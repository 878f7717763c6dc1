import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './themes';

export function createPaperTheme({ isDark, colors, tints }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onTone,
      primaryContainer: tints.primary.background,
      onPrimaryContainer: tints.primary.foreground,
      secondaryContainer: tints.primary.background,
      onSecondaryContainer: tints.primary.foreground,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.muted,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.danger,
      onError: colors.onTone,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme({
  isDark,
  colors,
}: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
