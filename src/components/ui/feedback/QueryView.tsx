import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & {
    refetch(): unknown;
  };
  /** Set when `children` renders the Screen: the other states then get a title bar and a way back. */
  screenTitle?: string;
  /** Shown when the query resolves to null. */
  notFoundState?: ReactNode;
  children(data: NonNullable<Data>): ReactNode;
}

/** Renders a query's data, or its loading, error or not-found state. */
export function QueryView<Data>({
  query,
  screenTitle,
  notFoundState = (
    <EmptyState
      icon="file-question-outline"
      title="This is not on this device"
      message="It was removed, or it has not arrived yet. It will show here once it syncs."
    />
  ),
  children,
}: QueryViewProps<Data>) {
  const { data, isError } = query;
  if (data !== undefined && data !== null) {
    return children(data);
  }
  const pendingState = isError ? (
    <ErrorState onRetry={() => void query.refetch()} />
  ) : (
    <LoadingState />
  );
  const state = data === null ? notFoundState : pendingState;
  return screenTitle ? <Screen title={screenTitle}>{state}</Screen> : state;
}
