import { AmendmentForm } from '../../components/records/AmendmentForm';
import { QueryView } from '../../components/ui';
import { useRow } from '../../hooks/useRow';
import type { MemberScreenProps } from '../../navigation/useAppNavigation';

export function RecordAmendmentScreen({
  route,
}: MemberScreenProps<'RecordAmendment'>) {
  return (
    <QueryView
      query={useRow('record', route.params.recordId)}
      screenTitle="Amend record"
    >
      {record => <AmendmentForm initialRecord={record} />}
    </QueryView>
  );
}
