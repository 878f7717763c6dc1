import {
  describeRecordChanges,
  type ApplicationRecord,
  type RecordFormOutput,
} from '@swathline/domain';
import { FooterButton, Sheet, useDialog } from '../ui';
import { RecordChangeList } from './RecordChangeList';

/** The returned function lists every value that would change, rescaled totals included, and resolves true to go on. */
export function useConfirmAmendment(record: ApplicationRecord) {
  const showDialog = useDialog();
  return async ({ content, photos }: RecordFormOutput): Promise<boolean> => {
    const changes = describeRecordChanges(record, {
      ...record,
      ...content,
      photoIds: photos.map(photo => photo.id),
    });
    return (
      changes.length === 0 ||
      showDialog<boolean>(close => (
        <Sheet
          title="Save these changes?"
          subtitle="The report will say that it was amended. The earlier revision stays on file."
          onDismiss={() => close(false)}
          footer={
            <FooterButton label="Save amendment" onPress={() => close(true)} />
          }
        >
          <RecordChangeList changes={changes} />
        </Sheet>
      ))
    );
  };
}
