import {
  computeBounds,
  expandBounds,
  roundLonLat,
  type Bounds,
  type LonLat,
} from '@swathline/domain';
import { useMemo, useState } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import type { MapViewport } from '../../device';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useCoarseOwnPoint } from '../../hooks/useOwnPosition';
import {
  buildEditorFeatures,
  buildHazardFeatures,
  computeFitBounds,
  MapView,
} from '../map';
import { SegmentedControl, type SelectOption } from '../ui';
import {
  buildCoordinatePinFeatures,
  buildToolFeatures,
} from './buildToolFeatures';
import type { Destination } from './DestinationSheet';
import { EditorStatusCard } from './EditorStatusCard';
import {
  handleMapPress,
  handleMarkerDragEnd,
  handleMarkerPress,
} from './mapGestures';
import { hasOuterRing, type Outline } from './outline';
import type { EditorTool, FieldEditor } from './useFieldEditor';

/** Room for a quarter section on any side of a point. */
const DRAWING_MARGIN_M = 820;
/** Room for the poles and houses along a boundary. */
const OUTLINE_MARGIN_M = 60;

const TOOL_OPTIONS: SelectOption<EditorTool>[] = [
  { value: 'corners', label: 'Corners' },
  { value: 'pivot', label: 'Pivot' },
  { value: 'cutout', label: 'Cut out' },
  { value: 'hazard', label: 'Hazard' },
];

const TOOL_HANDLES = {
  corners: 'all',
  pivot: 'none',
  cutout: 'holes',
  hazard: 'none',
} as const;

function getBoundsAround(point: LonLat | null | undefined): Bounds | null {
  return point ? expandBounds([...point, ...point], DRAWING_MARGIN_M) : null;
}

function getOutlineBounds(outline: Outline): Bounds | null {
  const [ring = []] = outline.rings;
  return hasOuterRing(outline)
    ? expandBounds(computeBounds(ring), OUTLINE_MARGIN_M)
    : getBoundsAround(ring[0] ?? outline.pivot?.center);
}

function getDestinationBounds(
  destination: Destination,
  ownPoint: LonLat | null,
): Bounds | null {
  if (destination.kind === 'field') {
    return expandBounds(
      computeFitBounds([destination.field]),
      DRAWING_MARGIN_M / 2,
    );
  }
  return getBoundsAround(
    destination.kind === 'coordinates' ? destination.point : ownPoint,
  );
}

interface EditorMapProps {
  editor: FieldEditor;
  /** Where the map opens. Without it: the outline, else the user's position, else the operation's fields. */
  destination?: Destination;
}

export function EditorMap({ editor, destination }: EditorMapProps) {
  const { outline, hazardEdits, tool, problem, selectedCorner } = editor;
  const ownPoint = useCoarseOwnPoint();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [initialOutline] = useState(outline);
  const outlineBounds = useMemo(() => getOutlineBounds(outline), [outline]);
  const destinationBounds =
    destination && outline === initialOutline
      ? getDestinationBounds(destination, ownPoint)
      : null;
  const outlineFeatures = useMemo(
    () =>
      buildEditorFeatures({
        rings: outline.rings,
        viewport,
        handles: TOOL_HANDLES[tool],
        selectedCorner,
        isInvalid: problem !== null,
        errorPoint: problem?.point,
      }),
    [outline, viewport, tool, selectedCorner, problem],
  );

  return (
    <MapView
      features={[
        destination?.kind === 'coordinates' &&
          buildCoordinatePinFeatures(destination.point),
        buildHazardFeatures(hazardEdits.filter(edit => !edit.isRemoved)),
        outlineFeatures,
        buildToolFeatures(editor),
      ]}
      operationLayer={{
        hiddenIds: [outline.fieldId, ...hazardEdits.map(edit => edit.id)],
      }}
      fitBounds={
        destinationBounds ?? outlineBounds ?? getBoundsAround(ownPoint)
      }
      fitKey="editor"
      fitLabel="Show the field"
      initialLayerName="satellite"
      hasLayerToggle={false}
      isOwnPositionBelowFeatures
      controls={isKeyboardVisible ? 'none' : 'regular'}
      header={
        editor.canEditField &&
        !isKeyboardVisible && (
          <SegmentedControl
            isFloating
            label="Tool"
            options={TOOL_OPTIONS}
            value={tool}
            onChange={editor.selectTool}
          />
        )
      }
      footer={!isKeyboardVisible && <EditorStatusCard editor={editor} />}
      onViewportChange={setViewport}
      onPress={point => handleMapPress(editor, roundLonLat(point))}
      onMarkerPress={(target, point) =>
        handleMarkerPress(editor, target, roundLonLat(point))
      }
      onMarkerDragEnd={(target, point) =>
        handleMarkerDragEnd(editor, target, roundLonLat(point))
      }
      renderFrame={() =>
        isKeyboardVisible && (
          <Pressable
            role="button"
            aria-label="Hide the keyboard"
            style={StyleSheet.absoluteFill}
            onPress={Keyboard.dismiss}
          />
        )
      }
    />
  );
}
