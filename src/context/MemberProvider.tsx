import { QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { ErrorState, SplashView } from '../components/ui';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { getRowById } from '../repositories/entityRepository';
import type { MemberServices } from '../services/createMemberServices';
import {
  createLocalQueryClient,
  refetchOnDatabaseChange,
} from './localQueryClient';
import { SelectedDateProvider } from './SelectedDateContext';
import {
  CurrentMemberContext,
  MemberServicesContext,
  OperationContext,
} from './SessionContext';

interface MemberProviderProps {
  services: MemberServices;
  children: ReactNode;
}

/** Owns one member's query cache, so it must be keyed by the member's id. */
export function MemberProvider({ services, children }: MemberProviderProps) {
  const [queryClient] = useState(() =>
    createLocalQueryClient(services.adapters.errorLog),
  );
  useLayoutEffect(
    () => refetchOnDatabaseChange(queryClient, services.database),
    [queryClient, services],
  );
  return (
    <MemberServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <IdentityProvider>{children}</IdentityProvider>
      </QueryClientProvider>
    </MemberServicesContext>
  );
}

function IdentityProvider({ children }: { children: ReactNode }) {
  const { data, isError, refetch } = useLocalQuery({
    queryKey: ['identity'],
    topics: ['member', 'operation'],
    read: async ({ database, memberId, operationId }) => ({
      member: await getRowById(database, 'member', memberId),
      operation: await getRowById(database, 'operation', operationId),
    }),
  });
  if (!data) {
    return isError ? <ErrorState onRetry={refetch} /> : <SplashView />;
  }
  return (
    <OperationContext value={data.operation}>
      <CurrentMemberContext value={data.member}>
        <SelectedDateProvider>{children}</SelectedDateProvider>
      </CurrentMemberContext>
    </OperationContext>
  );
}
