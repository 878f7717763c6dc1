import { useEffect } from 'react';
import { useMemberServices } from '../../context/SessionContext';
import { Sheet, useDialog } from '../ui';
import { UnsentChangeCard } from './UnsentChangeCard';
import { useUnsentChanges } from './useUnsentChanges';

/** Each decision reveals the next edit. */
const MAX_SHOWN_EDITS = 10;

interface LostEditsSheetProps {
  changeIds: readonly string[];
  onClose(): void;
}

function LostEditsSheet({ changeIds, onClose }: LostEditsSheetProps) {
  const { serverClock } = useMemberServices();
  const { data, isFetching } = useUnsentChanges();
  const changes = data?.filter(
    ({ id, canDiscard }) => canDiscard && changeIds.includes(id),
  );
  const isResolved = changes?.length === 0 && !isFetching;

  useEffect(() => {
    if (isResolved) {
      onClose();
    }
  }, [isResolved, onClose]);

  return (
    <Sheet
      title={
        changeIds.length === 1
          ? 'Your edit was not applied'
          : 'Your edits were not applied'
      }
      subtitle="Kept under Sync until you decide."
      onDismiss={onClose}
    >
      {changes?.slice(0, MAX_SHOWN_EDITS).map(change => (
        <UnsentChangeCard
          key={change.id}
          change={change}
          nowMs={serverClock.getTimeMs()}
        />
      ))}
    </Sheet>
  );
}

/** The returned function shows refused or conflicting edits until each is applied again or discarded. */
export function useLostEditsSheet() {
  const showDialog = useDialog();
  return (changeIds: readonly string[]) =>
    void showDialog<void>(close => (
      <LostEditsSheet changeIds={changeIds} onClose={close} />
    ));
}
