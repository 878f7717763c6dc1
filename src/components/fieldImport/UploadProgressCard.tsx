import type { UploadProgress } from '../../usecases/previewFieldImport';
import { IconDisc, ListCard, ProgressBar } from '../ui';

export function UploadProgressCard({
  fileName,
  sentByteCount,
  totalByteCount,
}: UploadProgress) {
  const isSent = sentByteCount >= totalByteCount;
  return (
    <ListCard
      tone="primary"
      title={fileName}
      subtitle={isSent ? 'Reading the boundaries…' : 'Sending the file…'}
      leading={<IconDisc icon="file-upload-outline" size={44} />}
    >
      <ProgressBar
        label="Upload"
        percent={
          isSent ? 100 : Math.floor((100 * sentByteCount) / totalByteCount)
        }
      />
    </ListCard>
  );
}
