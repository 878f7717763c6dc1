import type { LonLat } from '@swathline/domain';
import {
  buildHazardFeatures,
  createHandleMarker,
  createMarker,
  type MapFeatures,
} from '../map';
import { COORDINATE_PIN_ID } from './mapGestures';
import { listPivotHandles, type PivotHandle } from './outline';
import type { FieldEditor } from './useFieldEditor';

const PIVOT_HANDLE_LABELS: Record<PivotHandle, string> = {
  center: 'Pivot center',
  start: 'Pivot edge',
  end: 'End of the sweep',
};

/** The draggable handles of the pivot or of the selected hazard. */
export function buildToolFeatures({
  tool,
  outline,
  selectedHazard,
}: FieldEditor): MapFeatures {
  if (tool === 'pivot') {
    return {
      markers: listPivotHandles(outline).map(([handle, point], index) =>
        createHandleMarker(String(index), point, PIVOT_HANDLE_LABELS[handle]),
      ),
    };
  }
  if (!selectedHazard) {
    return {};
  }
  const { hazard, canChange } = selectedHazard;
  const { markers = [] } = buildHazardFeatures([hazard], hazard.id);
  const poles = (canChange && hazard.lineGeometry?.coordinates) || [];
  const isDraggable = canChange && !hazard.lineGeometry;
  return {
    markers: [
      ...markers.map(marker => ({ ...marker, isDraggable })),
      ...poles.map((point, index) =>
        createHandleMarker(String(index), point, `Pole ${index + 1}`),
      ),
    ],
  };
}

export function buildCoordinatePinFeatures(point: LonLat): MapFeatures {
  return {
    markers: [
      createMarker(
        { kind: 'handle', id: COORDINATE_PIN_ID },
        point,
        { shape: 'badge', tone: 'info', diameterPx: 26, icon: 'crosshairs' },
        'Typed coordinates',
      ),
    ],
  };
}
