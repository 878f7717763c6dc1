import { RecordDetailView } from '../../components/records/RecordDetailView';
import type { MemberScreenProps } from '../../navigation/useAppNavigation';

export function RecordDetailScreen({
  route,
}: MemberScreenProps<'RecordDetail'>) {
  return <RecordDetailView recordId={route.params.recordId} />;
}
