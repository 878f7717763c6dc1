import type { Bounds, LonLat, TileLayerName } from '@swathline/domain';
import type { ReactNode } from 'react';
import type { MapViewport } from '../../device';
import type { MapInsets } from './camera';
import type { OperationAppearance } from './scene/buildOperationFeatures';
import type { MarkerTarget, OptionalMapFeatures } from './scene/mapFeatures';

export interface MapViewProps {
  /** Results of the scene builders, bottom first. Memoize the costly ones; the array itself can be new. */
  features: readonly OptionalMapFeatures[];
  /** What the map opens on and the fit button returns to. Without it: the operation's fields, else the user. */
  fitBounds?: Bounds | null;
  /** Once the user has moved the map, it returns to `fitBounds` only when this changes. Defaults to the bounds themselves. */
  fitKey?: string;
  fitLabel?: string;
  onFitPress?(): void;
  /** Also draws the operation's fields, hazards and FAA obstacles in view. */
  operationLayer?: OperationAppearance;
  /** large is 52 px, for use in flight. none also makes the map ignore touches. */
  controls?: 'regular' | 'large' | 'none';
  hasLayerToggle?: boolean;
  /** Overrides the user's default layer. */
  initialLayerName?: TileLayerName;
  showsOwnPosition?: boolean;
  /** For an editor, whose handles the own position must not cover. */
  isOwnPositionBelowFeatures?: boolean;
  startsFollowing?: boolean;
  /** Float over the top and bottom of the map; fitting and following avoid them. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Draws a fixed element between the map and its controls; `insets` enclose the uncovered area. */
  renderFrame?(insets: MapInsets): ReactNode;
  /** `fieldId` is the field of `operationLayer` under the press. */
  onPress?(point: LonLat, fieldId: string | null): void;
  onMarkerPress?(target: MarkerTarget, point: LonLat): void;
  onMarkerDragEnd?(target: MarkerTarget, point: LonLat): void;
  onViewportChange?(viewport: MapViewport): void;
  /** Reports what is inside the `insets` of `renderFrame`. */
  onUncoveredBoundsChange?(bounds: Bounds): void;
}
