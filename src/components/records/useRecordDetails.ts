import { useLocalQuery } from '../../hooks/useLocalQuery';
import {
  findRecordDetails,
  RECORD_DETAILS_TOPICS,
} from '../../repositories/recordRepository';

export function useRecordDetails(recordId: string) {
  return useLocalQuery({
    queryKey: ['recordDetails', recordId],
    topics: RECORD_DETAILS_TOPICS,
    read: async ({ database }) =>
      (await findRecordDetails(database, [recordId]))[0] ?? null,
  });
}
