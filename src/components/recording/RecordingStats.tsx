import { formatNumber } from '@swathline/domain';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Recording } from '../../services/recording/Recording';
import { StatTiles } from '../ui';
import { useElapsedText } from './useElapsedText';

export function RecordingStats({ recording }: { recording: Recording }) {
  const { coverage, store } = recording;
  const pointCount = useStore(store, state => state.storedPointCount);
  const coveredAcres = useSyncExternalStore(
    coverage.subscribe,
    () => coverage.getSnapshot()?.coveredAcres ?? null,
  );
  return (
    <StatTiles
      stats={[
        { label: 'Elapsed', value: useElapsedText(recording) },
        { label: 'Points', value: formatNumber(pointCount) },
        {
          label: 'Acres, est.',
          value:
            coveredAcres === null ? '—' : `≈ ${formatNumber(coveredAcres)}`,
        },
      ]}
    />
  );
}
