import { useMemo, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { createPaperTheme, useTheme } from '../theme';

export function UiProvider({ children }: { children?: ReactNode }) {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return <PaperProvider theme={paperTheme}>{children}</PaperProvider>;
}
