import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';
import { LIGHT_THEME, MAP_COLORS, RADIUS, SPACING } from '../../../theme';
import { AppText, Icon } from '../../ui';
import { MarkerCanvas } from './MarkerCanvas';
import type { BadgeContent } from './markerContent';

// Markers sit on imagery, so they keep the light theme's saturated tones in both themes.
const { colors } = LIGHT_THEME;

function Badge({
  tone,
  diameterPx,
  icon,
  text = '',
  caption,
  isSelected,
}: BadgeContent) {
  const radius = diameterPx / 2;
  const symbol = icon ? (
    <Icon
      name={icon}
      size={Math.round(diameterPx * 0.62)}
      colorValue={colors.onTone}
    />
  ) : (
    <AppText
      variant={text.length > 2 ? 'captionStrong' : 'bodyStrong'}
      allowFontScaling={false}
      style={styles.text}
    >
      {text}
    </AppText>
  );
  return (
    <View style={styles.row}>
      <MarkerCanvas symbol={symbol}>
        <Circle
          r={radius + (isSelected ? 6 : 2)}
          fill={MAP_COLORS.darkCasing}
          opacity={0.4}
        />
        {isSelected ? (
          <Circle r={radius + 5} fill={MAP_COLORS.boundary} />
        ) : null}
        <Circle
          r={radius}
          fill={colors[tone]}
          stroke={MAP_COLORS.lightCasing}
          strokeWidth={2.25}
        />
      </MarkerCanvas>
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
