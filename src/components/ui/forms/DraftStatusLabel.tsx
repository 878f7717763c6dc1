import type { DraftStatus } from '../../../services/DraftWriter';
import { AppText } from '../AppText';
import { StatusPill } from '../cards/StatusPill';

/** For the right slot of a form's title bar. */
export function DraftStatusLabel({ status }: { status: DraftStatus }) {
  if (status === 'failed') {
    return <StatusPill tone="danger" icon="alert" label="Draft not saved" />;
  }
  return status === 'saved' ? (
    <AppText variant="caption" color="muted">
      Draft saved
    </AppText>
  ) : null;
}
