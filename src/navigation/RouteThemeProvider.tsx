import type { ReactNode } from 'react';
import { usePreference } from '../hooks/usePreference';
import { ThemeProvider } from '../theme';

export const isAlwaysDarkRoute = (routeName: string | undefined) =>
  routeName === 'Recording';

interface RouteThemeProviderProps {
  routeName: string | undefined;
  children: ReactNode;
}

export function RouteThemeProvider({
  routeName,
  children,
}: RouteThemeProviderProps) {
  const [preferredMode] = usePreference('theme');
  return (
    <ThemeProvider mode={isAlwaysDarkRoute(routeName) ? 'dark' : preferredMode}>
      {children}
    </ThemeProvider>
  );
}
