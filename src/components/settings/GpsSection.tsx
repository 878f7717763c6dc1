import {
  formatDecimalDegrees,
  formatNumber,
  METERS_PER_FOOT,
} from '@swathline/domain';
import { useStore } from 'zustand';
import { useMemberServices } from '../../context/SessionContext';
import { useLocationProblem, useOwnPosition } from '../../hooks/useOwnPosition';
import {
  SectionCard,
  SectionRow,
  StatusPill,
  type StatusPillProps,
} from '../ui';

const RECEIVER_PILLS = {
  off: { label: 'Off', tone: 'danger' },
  searching: { label: 'Searching', tone: 'warning' },
  receiving: { label: 'Receiving', tone: 'success', icon: 'check' },
} satisfies Record<string, StatusPillProps>;

export function GpsSection() {
  const { locationWatcher } = useMemberServices();
  const position = useOwnPosition();
  const problem = useLocationProblem();
  const receiverState = useStore(locationWatcher.store, ({ isFixCurrent }) =>
    isFixCurrent ? 'receiving' : 'searching',
  );
  return (
    <SectionCard title="GPS">
      <SectionRow
        icon="satellite-variant"
        label="Receiver"
        detail={
          problem === 'servicesDisabled'
            ? 'Turn on location for this device in settings.'
            : undefined
        }
        badge={
          <StatusPill {...RECEIVER_PILLS[problem ? 'off' : receiverState]} />
        }
      />
      {position && position.accuracyM !== null && (
        <SectionRow
          icon="target"
          label="Accuracy"
          value={`±${formatNumber(position.accuracyM / METERS_PER_FOOT)} ft`}
        />
      )}
      {position && (
        <SectionRow
          icon="map-marker-outline"
          label="Position"
          value={formatDecimalDegrees(position.point)}
          valueEmphasis="muted"
        />
      )}
    </SectionCard>
  );
}
