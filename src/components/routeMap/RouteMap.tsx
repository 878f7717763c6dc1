import type { Field, LonLat } from '@swathline/domain';
import { useMemo, type ReactNode } from 'react';
import { useCoarseOwnPoint, useOwnPosition } from '../../hooks/useOwnPosition';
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
  fields: Field[];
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
    return { name: field.name, point: field.centroid, fields: [field] };
  }
  return (
    driver && {
      name: driver.name,
      point: [driver.position.lon, driver.position.lat],
      fields: [],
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
  const coarseOwnPoint = useCoarseOwnPoint();
  const selectedId = selection?.id;
  const dayScene = useMemo(
    () => buildDayScene(routes, selectedId),
    [routes, selectedId],
  );
  const routeBounds = useMemo(
    () => computeFitBounds(stops.map(stop => stop.field)),
    [stops],
  );

  function getFitBounds() {
    if (camera.focus === 'directTo' && destination && coarseOwnPoint) {
      return computeFitBounds(destination.fields, [
        destination.point,
        coarseOwnPoint,
      ]);
    }
    return typeof camera.focus === 'string' ? routeBounds : camera.focus;
  }

  function selectMarker(target: MarkerTarget): void {
    if ('id' in target && target.kind !== 'handle') {
      select({ kind: target.kind, id: target.id });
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
      fitBounds={getFitBounds()}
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
