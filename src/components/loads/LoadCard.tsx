import {
  formatAcres,
  formatTotal,
  LOAD_STATUS_LABELS,
  type JobDetails,
  type PlannedLoad,
} from '@swathline/domain';
import { compact } from 'es-toolkit';
import { Button, IconLabel, ListCard, StatusPill } from '../ui';
import {
  formatLoadName,
  listLoadWarnings,
  LOAD_STATUS_TONES,
} from './loadTexts';
import type { LoadMarks } from './useLoadMarks';

interface LoadCardProps {
  details: JobDetails;
  load: PlannedLoad;
  marks: LoadMarks;
  isSelected: boolean;
  onPress(): void;
}

/** It offers Delivered but never Mixed, which stores a recipe and so needs that recipe on screen. */
export function LoadCard({
  details,
  load,
  marks,
  ...cardProps
}: LoadCardProps) {
  const { status, index, amounts, mixSnapshot } = load;
  const tone = LOAD_STATUS_TONES[status];
  const canDeliver = marks.canMark && status === 'mixed';
  const warnings = listLoadWarnings(load, details);
  return (
    <ListCard
      {...cardProps}
      tone={tone}
      title={`Load ${index + 1} · ${formatTotal(mixSnapshot.amount, mixSnapshot.unit)}`}
      subtitle={compact([formatAcres(amounts.acres), mixSnapshot.rigId]).join(
        ' · ',
      )}
      caption={marks.describeMarks(load).at(-1)}
      badge={
        !canDeliver && (
          <StatusPill
            label={LOAD_STATUS_LABELS[status]}
            tone={tone}
            icon={status === 'delivered' ? 'check' : undefined}
          />
        )
      }
      trailing={
        canDeliver && (
          <Button
            label="Mark delivered"
            accessibilityLabel={`Mark delivered: ${formatLoadName(load, details)}`}
            onPress={() => void marks.markDelivered(load)}
          />
        )
      }
    >
      {warnings.length > 0 &&
        warnings.map(text => (
          <IconLabel
            key={text}
            icon="alert"
            color="danger"
            variant="label"
            label={text}
          />
        ))}
    </ListCard>
  );
}
