import type { ReactNode } from 'react';
import { RenderErrorBoundary } from '../components/ui';

export interface ScreenLayoutProps {
  route: { name: string };
  children: ReactNode;
}

export function renderScreenLayout({ route, children }: ScreenLayoutProps) {
  return (
    <RenderErrorBoundary routeName={route.name}>{children}</RenderErrorBoundary>
  );
}
