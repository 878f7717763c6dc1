import { useLocalQuery } from '../../hooks/useLocalQuery';
import { OUTBOX_TOPIC } from '../../repositories/outboxEntry';
import { summarizeUnsentChanges } from './summarizeUnsentChanges';

export function useUnsentChanges() {
  return useLocalQuery({
    queryKey: ['unsentChanges'],
    topics: [OUTBOX_TOPIC, 'field', 'hazard', 'job', 'product'],
    read: ({ database }) => summarizeUnsentChanges(database),
  });
}
