import { expandBounds } from '@swathline/domain';
import { useMemo, useSyncExternalStore } from 'react';
import type { Recording } from '../../services/recording/Recording';
import {
  buildBoundaryFeatures,
  buildTrackFeatures,
  computeFitBounds,
  MapView,
} from '../map';
import { usePartialCoverageFeatures } from '../records/useRecordMedia';
import { RecordingNotices } from './RecordingNotices';

/** Keeps the start of each turn, and the hazards at the field's edge, in view. */
const FIELD_MARGINS_M = { aerial: 120, ground: 20 };

export function RecordingMap({ recording }: { recording: Recording }) {
  const { coverage } = recording;
  const snapshot = useSyncExternalStore(
    coverage.subscribe,
    coverage.getSnapshot,
  );
  const earlierFeatures = usePartialCoverageFeatures(recording.draft.jobId);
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
      fitBounds: expandBounds(
        computeFitBounds(fields),
        FIELD_MARGINS_M[prefill.subject.method],
      ),
      operationLayer: { hiddenIds: [fieldId] },
      header: <RecordingNotices recording={recording} />,
    };
  }, [recording]);

  return (
    <MapView
      {...constantProps}
      features={[
        boundaryFeatures,
        ...earlierFeatures,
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
