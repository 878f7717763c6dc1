import { TILE_LAYER_NAMES, type TileLayerName } from '@swathline/domain';

const TILE_LAYER_LABELS: Record<TileLayerName, string> = {
  satellite: 'Satellite',
  sectional: 'Sectional',
};

export const TILE_LAYER_OPTIONS = TILE_LAYER_NAMES.map(value => ({
  value,
  label: TILE_LAYER_LABELS[value],
}));

export const TILE_LAYER_NOUNS: Record<TileLayerName, string> = {
  satellite: 'satellite imagery',
  sectional: 'sectional chart',
};
