import { joinDetails, type TileLayerInfo } from '@swathline/domain';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { AppText, Icon } from '../ui';

const MAX_FONT_SCALE = 1.3;

interface MapCaptionsProps {
  notices: readonly string[];
  layerInfo: TileLayerInfo | null;
}

/** Notices about what the map lacks, and the layer's attribution. Touches pass through to the map. */
export function MapCaptions({ notices, layerInfo }: MapCaptionsProps) {
  const styles = useStyles();
  const attribution = joinDetails([
    layerInfo?.attribution,
    layerInfo?.editionLabel,
  ]);
  return (
    <View style={styles.captions}>
      {notices.map(notice => (
        <View
          key={notice}
          role="status"
          aria-live="polite"
          style={styles.notice}
        >
          <Icon name="information-outline" size={18} color="warning" />
          <AppText
            variant="captionStrong"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.noticeText}
          >
            {notice}
          </AppText>
        </View>
      ))}
      {attribution ? (
        <View style={styles.attribution}>
          <AppText
            variant="caption"
            color="secondary"
            numberOfLines={2}
            allowFontScaling={false}
            style={styles.attributionText}
          >
            {attribution}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  captions: {
    alignItems: 'flex-start',
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  noticeText: { flexShrink: 1 },
  attribution: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    backgroundColor: colors.card,
    opacity: 0.88,
  },
  attributionText: { fontSize: 11 },
}));
