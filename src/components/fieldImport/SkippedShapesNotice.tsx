import { formatCount, type BoundaryFile } from '@swathline/domain';
import { useState } from 'react';
import { CardList, NoticeBanner, SectionRow, Sheet } from '../ui';

export function SkippedShapesNotice({
  skipped,
}: Pick<BoundaryFile, 'skipped'>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <NoticeBanner
        tone="warning"
        message={`${formatCount(skipped.length, 'shape')} skipped.`}
        actionLabel="See why"
        onAction={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Skipped shapes"
          isScrollable={false}
          onDismiss={() => setIsOpen(false)}
        >
          <CardList
            items={[...skipped.entries()]}
            getKey={([index]) => String(index)}
            renderItem={([, { label, reason }]) => (
              <SectionRow
                icon="alert-outline"
                iconColor="warning"
                label={label}
                detail={reason}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
