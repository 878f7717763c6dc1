import type { TileLayerName } from '@swathline/domain';
import { upperFirst } from 'es-toolkit';
import type { ViewportProblem } from '../../services/tiles/loadViewportTiles';
import { TILE_LAYER_NOUNS } from './tileLayerOptions';

export function describeTileProblem(
  problem: ViewportProblem,
  layerName: TileLayerName,
): string {
  const noun = TILE_LAYER_NOUNS[layerName];
  switch (problem) {
    case 'notConfigured':
      return `Your office has not set up the ${noun}.`;
    case 'belowMinZoom':
      return `Zoom in to see the ${noun}.`;
    case 'notCovered':
      return `The ${noun} does not cover the gray area.`;
    case 'notDownloaded':
      return 'The gray area is not saved on this device. It loads when you have signal.';
    case 'storageFull':
      return 'This device is almost full. Free some storage to load the gray area.';
    case 'outdated':
      return `${upperFirst(noun)} from an earlier edition.`;
  }
}
