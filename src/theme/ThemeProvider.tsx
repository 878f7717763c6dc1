import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { createPaperTheme } from './libraryThemes';
import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

const ThemeContext = createContext(LIGHT_THEME);

interface ThemeProviderProps {
  mode: 'light' | 'dark' | 'system';
  children: ReactNode;
}

/** Can be nested, to give one subtree a fixed theme. */
export function ThemeProvider({ mode, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = mode === 'system' ? systemScheme : mode;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
