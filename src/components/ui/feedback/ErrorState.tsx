import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry }: { onRetry(): void }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This could not be shown"
      message="Your saved work is safe. Try again, and restart the app if it keeps happening."
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
