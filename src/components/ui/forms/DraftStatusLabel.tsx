import type { DraftStatus } from '../../../services/DraftWriter';
import { AppText } from '../AppText';
import { StatusPill } from '../cards/StatusPill';

interface DraftStatusLabelProps {
  status: DraftStatus;
  /** For a form in which a saved draft has another meaning. */
  savedLabel?: string;
}

/** For the right slot of a form's title bar. */
export function DraftStatusLabel({
  status,
  savedLabel = 'Draft saved',
}: DraftStatusLabelProps) {
  if (status === 'failed') {
    return <StatusPill tone="danger" icon="alert" label="Draft not saved" />;
  }
  return status === 'saved' ? (
    <AppText variant="caption" color="muted">
      {savedLabel}
    </AppText>
  ) : null;
}
