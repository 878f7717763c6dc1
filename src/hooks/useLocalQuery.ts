import {
  keepPreviousData,
  replaceEqualDeep,
  useQuery,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemberServices } from '../context/SessionContext';
import type { ChangeTopic } from '../database/types';
import type { UseCaseContext } from '../usecases/UseCaseContext';

interface LocalQueryOptions<Data> {
  queryKey: QueryKey;
  /** The data that `read` depends on; a commit to any of it runs `read` again. */
  topics: readonly ChangeTopic[];
  /** Must resolve null, not undefined, for a missing row. */
  read(services: UseCaseContext): Promise<Data>;
  enabled?: boolean;
  /** Shows the previous key's data while the new key loads, as a search needs. */
  keepsPreviousData?: boolean;
  /** Replaces the default structural sharing, for data that is not plain JSON. */
  shareStructure?(
    previous: NoInfer<Data> | undefined,
    next: NoInfer<Data>,
  ): NoInfer<Data>;
}

export function useLocalQuery<Data extends NonNullable<unknown> | null>({
  queryKey,
  topics,
  read,
  enabled,
  keepsPreviousData = false,
  shareStructure = replaceEqualDeep,
}: LocalQueryOptions<Data>) {
  const services = useMemberServices();
  return useQuery<Data>({
    queryKey,
    queryFn: () => read(services),
    meta: { topics },
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    structuralSharing: (previous, next) =>
      shareStructure(previous as Data | undefined, next as Data),
  });
}
