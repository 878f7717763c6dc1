import { SIZES, SPACING } from '../../theme';
import type { MapInsets } from './camera';
import { getMapButtonLayout, type MapButtonLayout } from './MapButtons';
import { OVERLAY_PADDING_PX } from './MapOverlay';
import { useLayoutSize } from './useLayoutSize';

/** Keeps a marker on the edge of the fitted bounds in view. */
const FIT_MARGIN_PX = SPACING.lg;
/** A stop's pin stands above its field. */
const TOP_FIT_MARGIN_PX = FIT_MARGIN_PX + SPACING.md;
const ATTRIBUTION_HEIGHT_PX = SPACING.gap;
/** On a shorter map the fitted bounds may run under the layer toggle. */
const MIN_HEIGHT_FOR_TOGGLE_INSET_PX = 280;

interface MapLayoutOptions {
  buttonSize: MapButtonLayout['size'] | null;
  hasLayerToggle: boolean;
}

/** Measures the map and its overlays. `insets` enclose the part of the map that nothing covers. */
export function useMapLayout({ buttonSize, hasLayerToggle }: MapLayoutOptions) {
  const [size, onMapLayout] = useLayoutSize();
  const [headerSize, onHeaderLayout] = useLayoutSize();
  const [footerSize, onFooterLayout] = useLayoutSize();
  const headerHeightPx = headerSize?.height ?? 0;
  const footerHeightPx = footerSize?.height ?? 0;
  const openHeightPx =
    (size?.height ?? Infinity) -
    headerHeightPx -
    footerHeightPx -
    2 * OVERLAY_PADDING_PX;
  const buttonLayout =
    buttonSize && getMapButtonLayout(buttonSize, openHeightPx);
  const toggleHeightPx =
    hasLayerToggle && openHeightPx >= MIN_HEIGHT_FOR_TOGGLE_INSET_PX
      ? SIZES.largeTouchTarget
      : 0;
  const insets: MapInsets = {
    top: headerHeightPx + toggleHeightPx + TOP_FIT_MARGIN_PX,
    right: (buttonLayout?.widthPx ?? 0) + SPACING.xs + FIT_MARGIN_PX,
    bottom: footerHeightPx + ATTRIBUTION_HEIGHT_PX + FIT_MARGIN_PX,
    left: SPACING.xs + FIT_MARGIN_PX,
  };
  return {
    size,
    insets,
    buttonLayout,
    onMapLayout,
    onHeaderLayout,
    onFooterLayout,
  };
}
