import { useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { IconButton, SafeAreaOverride, Sheet } from '../ui';
import { MapView } from './MapView';
import type { MapViewProps } from './MapViewProps';

interface CompactMapProps extends Pick<
  MapViewProps,
  | 'features'
  | 'fitBounds'
  | 'operationLayer'
  | 'showsOwnPosition'
  | 'initialLayerName'
> {
  /** The heading of the enlarged map. */
  title: string;
  heightPx?: number;
}

/** A map for a scrolling page: drags scroll the page, and a button enlarges it. */
export function CompactMap({
  title,
  heightPx = 200,
  showsOwnPosition = false,
  initialLayerName = 'satellite',
  ...otherProps
}: CompactMapProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const mapProps = { ...otherProps, initialLayerName };
  return (
    <View style={[styles.frame, { height: heightPx }]}>
      <SafeAreaOverride bottom={0}>
        <MapView
          {...mapProps}
          controls="none"
          showsOwnPosition={showsOwnPosition}
        />
      </SafeAreaOverride>
      <IconButton
        icon="arrow-expand"
        label="Enlarge map"
        variant="floating"
        style={styles.expandButton}
        onPress={() => setIsExpanded(true)}
      />
      {isExpanded && (
        <Sheet
          title={title}
          isScrollable={false}
          onDismiss={() => setIsExpanded(false)}
        >
          <SafeAreaOverride bottom={0}>
            <View style={[styles.frame, styles.expandedFrame]}>
              <MapView {...mapProps} />
            </View>
          </SafeAreaOverride>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.section,
    borderWidth: 1,
    borderColor: colors.border,
  },
  expandedFrame: { flex: 1, margin: SPACING.sm, marginTop: 0 },
  expandButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
