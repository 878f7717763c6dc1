import { getLonLat, isPointInPolygon, type LonLat } from '@swathline/domain';
import { useMemo, type ReactNode } from 'react';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useRow } from '../../hooks/useRow';
import {
  buildBoundaryFeatures,
  buildDirectToFeatures,
  buildDriverFeatures,
  computeFitBounds,
  MapView,
  type MarkerTarget,
} from '../map';
import { buildDayScene } from './buildDayScene';
import { DirectToBar } from './DirectToBar';
import type { MapItem, RouteMapProps } from './useRouteMap';

interface Destination {
  name: string;
  point: LonLat;
}

function useItemField(item: MapItem | null) {
  return useRow('field', item?.kind === 'field' ? item.id : null).data;
}

/** Follows a driver's pings and edits of a boundary. */
function useDestination({
  directTo,
  drivers,
}: RouteMapProps['model']): Destination | undefined {
  const field = useItemField(directTo);
  const driver = drivers.find(
    ({ position }) => position.memberId === directTo?.id,
  );
  if (field) {
    return { name: field.name, point: field.centroid };
  }
  return (
    driver && {
      name: driver.name,
      point: getLonLat(driver.position),
    }
  );
}

/** `children` float over the bottom of the map. */
export function RouteMap({
  model,
  children,
}: RouteMapProps & { children: ReactNode }) {
  const { routes, stops, selection, camera, select } = model;
  const destination = useDestination(model);
  const selectedField = useItemField(selection);
  const ownPosition = useOwnPosition(destination !== undefined);
  const selectedId = selection?.id;
  const dayScene = useMemo(
    () => buildDayScene(routes, selectedId),
    [routes, selectedId],
  );
  const routeBounds = useMemo(
    () => computeFitBounds(stops.map(stop => stop.field)),
    [stops],
  );

  function selectMarker(target: MarkerTarget, point: LonLat): void {
    if ('id' in target && target.kind !== 'handle') {
      select({ kind: target.kind, id: target.id });
    } else if (target.kind === 'ownPosition') {
      // This marker is drawn on top, so it can cover the marker of the stop that the user is in.
      const stop = stops.find(({ field }) =>
        isPointInPolygon(point, field.boundary),
      );
      selectField(stop?.field.id ?? null);
    }
  }

  function selectField(fieldId: string | null): void {
    const stop = fieldId && model.findFieldStop(fieldId);
    if (stop) {
      select({ kind: 'stop', id: stop.id });
    } else {
      select(fieldId ? { kind: 'field', id: fieldId } : null);
    }
  }

  return (
    <MapView
      features={[
        selectedField &&
          buildBoundaryFeatures([{ ...selectedField, isSelected: true }]),
        dayScene,
        buildDriverFeatures(model.drivers, model.serverTimeMs),
        ownPosition &&
          destination &&
          buildDirectToFeatures(ownPosition.point, destination.point),
      ]}
      operationLayer={{ isEmphasized: stops.length === 0 }}
      fitBounds={camera.focus === 'route' ? routeBounds : camera.focus}
      fitKey={String(camera.requestCount)}
      fitLabel={stops.length > 0 ? 'Show the route' : 'Show all fields'}
      onFitPress={() => model.setFocus('route')}
      onMarkerPress={selectMarker}
      onPress={(_point, fieldId) => selectField(fieldId)}
      footer={
        (destination || children) && (
          <>
            {destination && (
              <DirectToBar
                {...destination}
                ownPosition={ownPosition}
                onEnd={model.endDirectTo}
              />
            )}
            {children}
          </>
        )
      }
    />
  );
}
