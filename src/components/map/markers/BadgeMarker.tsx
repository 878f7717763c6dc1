import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIGHT_THEME, MAP_COLORS, RADIUS, SPACING } from '../../../theme';
import { AppText, Icon } from '../../ui';
import { applyOpacity } from '../scene/mapFeatures';
import { MARKER_SIZE_PX, type BadgeContent } from './markerContent';

// Markers sit on imagery, so they keep the light theme's saturated tones in both themes.
const { colors } = LIGHT_THEME;

const SELECTION_WIDTH_PX = 3;

/** Plain views, because a pan can mount dozens of badges and each SVG needs its own drawing surface. */
function Badge({
  tone,
  diameterPx,
  icon,
  text = '',
  caption,
  isPin,
  isSelected,
}: BadgeContent) {
  const borderWidthPx = Math.ceil(diameterPx / 16);
  const outerDiameterPx = diameterPx + borderWidthPx;
  const casingWidthPx = isSelected ? SELECTION_WIDTH_PX + 1 : 1;
  const getOutline = (borderRadius: number) => ({
    borderRadius,
    borderBottomRightRadius: isPin ? 2 : borderRadius,
  });
  const numberVariant = isPin ? 'label' : 'bodyStrong';
  const symbol = icon ? (
    <Icon
      name={icon}
      size={Math.round(diameterPx / 2 + 3)}
      colorValue={colors.onTone}
    />
  ) : (
    <AppText
      variant={text.length > 2 ? 'captionStrong' : numberVariant}
      allowFontScaling={false}
      style={styles.text}
    >
      {text}
    </AppText>
  );
  return (
    <View style={styles.row}>
      <View style={styles.touchTarget}>
        <View
          style={[
            styles.casing,
            getOutline(outerDiameterPx / 2 + casingWidthPx),
            isSelected && styles.selectedCasing,
            isPin && styles.pin,
          ]}
        >
          <View
            style={{
              ...getOutline(outerDiameterPx / 2),
              width: outerDiameterPx,
              height: outerDiameterPx,
              borderWidth: borderWidthPx,
              borderColor: MAP_COLORS.lightCasing,
              backgroundColor: colors[tone],
            }}
          />
        </View>
        <View style={styles.symbol}>{symbol}</View>
      </View>
      {caption ? (
        <View style={styles.caption}>
          <AppText
            variant="captionStrong"
            allowFontScaling={false}
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.captionText}
          >
            {caption}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

// A map renders for every location fix, and can hold a hundred unchanged badges.
export const BadgeMarker = memo(Badge);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  touchTarget: {
    width: MARKER_SIZE_PX,
    height: MARKER_SIZE_PX,
    alignItems: 'center',
    justifyContent: 'center',
  },
  casing: {
    borderWidth: 1,
    borderColor: applyOpacity(MAP_COLORS.darkCasing, 0.4),
  },
  selectedCasing: {
    padding: SELECTION_WIDTH_PX,
    backgroundColor: MAP_COLORS.boundary,
  },
  pin: { transform: [{ rotate: '45deg' }] },
  symbol: { position: 'absolute' },
  text: { color: colors.onTone },
  caption: {
    flexShrink: 1,
    marginLeft: -SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  captionText: { color: colors.text },
});
