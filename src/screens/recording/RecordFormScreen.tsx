import { RecordDraftForm } from '../../components/recordForm/RecordDraftForm';
import { EmptyState, QueryView } from '../../components/ui';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { MemberScreenProps } from '../../navigation/useAppNavigation';
import { openRecordDraft } from '../../usecases/openRecordDraft';

export function RecordFormScreen({ route }: MemberScreenProps<'RecordForm'>) {
  const query = useLocalQuery({
    queryKey: ['openedRecordDraft', route.key, route.params],
    // Read once: nothing that syncs later may change an open form.
    topics: [],
    read: services => openRecordDraft(services, route.params),
  });
  return (
    <QueryView
      query={query}
      screenTitle="Application record"
      notFoundState={
        <EmptyState
          icon="clipboard-check-outline"
          title="Nothing left to finish"
          message="This record was already saved or discarded."
        />
      }
    >
      {opened => <RecordDraftForm key={opened.draft.id} {...opened} />}
    </QueryView>
  );
}
