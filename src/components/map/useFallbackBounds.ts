import type { Bounds, LonLat, TileLayerName } from '@swathline/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useMemberServices } from '../../context/SessionContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { findOperationBounds } from '../../repositories/mapRepository';
import { getLayerInfo } from '../../services/tiles/tileState';

const CONTIGUOUS_US_BOUNDS: Bounds = [-125, 25, -67, 49];

/** Where a map with nothing to fit opens: the operation's fields, the user, or the layer's coverage. null while loading. */
export function useFallbackBounds(
  isEnabled: boolean,
  ownPoint: LonLat | null,
  layerName: TileLayerName,
): Bounds | null {
  const { mapTiles } = useMemberServices();
  const layerBounds = useStore(
    mapTiles.store,
    state => getLayerInfo(state, layerName)?.bounds,
  );
  const { data: operationBounds, isPending } = useLocalQuery({
    queryKey: ['operationBounds'],
    topics: ['field'],
    read: ({ database }) => findOperationBounds(database),
    enabled: isEnabled,
  });
  const [firstFixBounds, setFirstFixBounds] = useState<Bounds>();
  if (ownPoint && !firstFixBounds) {
    setFirstFixBounds([...ownPoint, ...ownPoint]);
  }
  return isPending
    ? null
    : (operationBounds ??
        firstFixBounds ??
        layerBounds ??
        CONTIGUOUS_US_BOUNDS);
}
