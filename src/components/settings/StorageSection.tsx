import { formatByteCount } from '@swathline/domain';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { QueryView, SectionCard, SectionRow } from '../ui';

const LOW_STORAGE_BYTES = 500e6;

export function StorageSection() {
  const storageQuery = useLocalQuery({
    queryKey: ['freeStorage'],
    topics: ['photo', 'track'],
    read: ({ adapters }) => adapters.fileStorage.getFreeByteCount(),
  });
  return (
    <QueryView query={storageQuery}>
      {freeByteCount => {
        const isLow = freeByteCount < LOW_STORAGE_BYTES;
        return (
          <SectionCard title="Storage" tone={isLow ? 'warning' : undefined}>
            <SectionRow
              icon="harddisk"
              label="Free space"
              detail={
                isLow
                  ? 'Running low. Free some up so tracks and photos can be saved.'
                  : undefined
              }
              value={formatByteCount(freeByteCount)}
            />
          </SectionCard>
        );
      }}
    </QueryView>
  );
}
