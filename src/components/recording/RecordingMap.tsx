import { useMemo, useSyncExternalStore } from 'react';
import type { Recording } from '../../services/recording/Recording';
import {
  buildBoundaryFeatures,
  buildTrackFeatures,
  computeFitBounds,
  MapView,
} from '../map';
import { RecordingNotices } from './RecordingNotices';

export function RecordingMap({ recording }: { recording: Recording }) {
  const { coverage } = recording;
  const snapshot = useSyncExternalStore(
    coverage.subscribe,
    coverage.getSnapshot,
  );
  const settledShapes = snapshot?.settled;
  const settledFeatures = useMemo(
    () => settledShapes && buildTrackFeatures(settledShapes),
    [settledShapes],
  );
  const { boundaryFeatures, ...constantProps } = useMemo(() => {
    const { fieldId, prefill } = recording.draft;
    const fields = [{ id: fieldId, boundary: prefill.subject.fieldBoundary }];
    return {
      boundaryFeatures: buildBoundaryFeatures(fields),
      fitBounds: computeFitBounds(fields),
      operationLayer: { hiddenIds: [fieldId] },
      header: <RecordingNotices recording={recording} />,
    };
  }, [recording]);

  return (
    <MapView
      {...constantProps}
      features={[
        boundaryFeatures,
        settledFeatures,
        snapshot && buildTrackFeatures(snapshot.recent),
      ]}
      fitLabel="Show the field"
      controls="large"
      hasLayerToggle={false}
      initialLayerName="satellite"
    />
  );
}
