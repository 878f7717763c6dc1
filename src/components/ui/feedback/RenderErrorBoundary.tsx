import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useDeviceAdapters } from '../../../context/DeviceAdaptersContext';
import { Screen } from '../layout/Screen';
import { ErrorState } from './ErrorState';

interface RenderErrorBoundaryProps {
  routeName: string;
  children: ReactNode;
}

/** Confines a render error to one screen, so that navigation, sync and a running recording continue. */
export function RenderErrorBoundary({
  routeName,
  children,
}: RenderErrorBoundaryProps) {
  const { errorLog } = useDeviceAdapters();
  return (
    <ErrorBoundary
      FallbackComponent={FallbackScreen}
      onError={error =>
        errorLog.logError(`render failed: routeName=${routeName}`, error)
      }
    >
      {children}
    </ErrorBoundary>
  );
}

function FallbackScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen title="Something went wrong">
      <ErrorState onRetry={resetErrorBoundary} />
    </Screen>
  );
}
