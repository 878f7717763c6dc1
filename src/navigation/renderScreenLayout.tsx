import type { ReactNode } from 'react';
import { RenderErrorBoundary } from '../components/ui';
import { RouteThemeProvider } from './RouteThemeProvider';

export interface ScreenLayoutProps {
  route: { name: string };
  children: ReactNode;
}

export function renderScreenLayout({ route, children }: ScreenLayoutProps) {
  return (
    <RouteThemeProvider routeName={route.name}>
      <RenderErrorBoundary routeName={route.name}>
        {children}
      </RenderErrorBoundary>
    </RouteThemeProvider>
  );
}
