import { TILE_LAYER_NAMES, type TileLayerName } from '@swathline/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useMemberServices } from '../../context/SessionContext';
import { usePreference } from '../../hooks/usePreference';
import { getLayerInfo } from '../../services/tiles/tileState';

/** Without `initialLayerName`, a map opens on the user's default layer, or on the other one if only that is configured. */
export function useLayerName(initialLayerName: TileLayerName | undefined) {
  const [preferredName] = usePreference('mapLayer');
  const defaultName = useStore(useMemberServices().mapTiles.store, state =>
    [preferredName, ...TILE_LAYER_NAMES].find(name =>
      getLayerInfo(state, name),
    ),
  );
  const [chosenName, setChosenName] = useState(initialLayerName);
  return [chosenName ?? defaultName ?? preferredName, setChosenName] as const;
}
