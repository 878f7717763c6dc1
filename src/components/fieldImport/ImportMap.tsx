import {
  computePolygonBounds,
  doBoundsIntersect,
  isPointInPolygon,
  type Bounds,
  type LonLat,
} from '@swathline/domain';
import { orderBy, partition } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { CompactMap, computeFitBounds, MapView } from '../map';
import { buildOperationFeatures } from '../map/scene/buildOperationFeatures';
import type { ImportChoices, ImportRow } from './useImportChoices';

export const MAX_DRAWN_FIELD_COUNT = 500;

function buildRowFeatures(rows: ImportRow[], isEmphasized: boolean) {
  const fields = rows.map(({ index, boundary }) => ({
    id: `import:${index}`,
    boundary,
  }));
  return buildOperationFeatures(
    { fields, hazards: [], obstacles: [], isTruncated: false },
    { isEmphasized },
  );
}

/** Draws the largest fields in view: selected ones yellow, the others white. On the full map a tap toggles a field. */
export function ImportMap({
  choices,
  isCompact = false,
}: {
  choices: ImportChoices;
  isCompact?: boolean;
}) {
  const { rows, selectedRows, setRowsSelected } = choices;
  const [viewBounds, setViewBounds] = useState<Bounds>();
  const fitBounds = useMemo(() => computeFitBounds(rows), [rows]);
  const entries = useMemo(
    () =>
      orderBy(rows, ['acres'], ['desc']).map(row => ({
        row,
        bounds: computePolygonBounds(row.boundary),
      })),
    [rows],
  );
  const drawnRows = useMemo(
    () =>
      entries
        .filter(
          ({ bounds }) => !viewBounds || doBoundsIntersect(bounds, viewBounds),
        )
        .slice(0, MAX_DRAWN_FIELD_COUNT)
        .map(({ row }) => row),
    [entries, viewBounds],
  );
  const features = useMemo(() => {
    const [selected, unselected] = partition(drawnRows, row =>
      selectedRows.has(row),
    );
    return [
      buildRowFeatures(unselected, false),
      buildRowFeatures(selected, true),
    ];
  }, [drawnRows, selectedRows]);

  function toggleFieldsAt(point: LonLat) {
    const pressedRows = drawnRows.filter(row =>
      isPointInPolygon(point, row.boundary),
    );
    setRowsSelected(
      pressedRows,
      !pressedRows.some(row => selectedRows.has(row)),
    );
  }

  return isCompact ? (
    <CompactMap
      title="Fields in the file"
      features={features}
      fitBounds={fitBounds}
    />
  ) : (
    <MapView
      features={features}
      fitBounds={fitBounds}
      fitLabel="Show all fields in the file"
      initialLayerName="satellite"
      showsOwnPosition={false}
      onPress={toggleFieldsAt}
      onViewportChange={viewport => setViewBounds(viewport.bounds)}
    />
  );
}
