import type { Field } from '@swathline/domain';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import {
  BRIEFING_TOPICS,
  readBriefing,
} from '../../repositories/briefingRepository';

export function useBriefing(fields: readonly Pick<Field, 'id'>[]) {
  const fieldIds = fields.map(field => field.id);
  return useLocalQuery({
    queryKey: ['briefing', fieldIds],
    topics: BRIEFING_TOPICS,
    read: ({ database, memberId }) =>
      readBriefing(database, memberId, fieldIds),
  });
}
