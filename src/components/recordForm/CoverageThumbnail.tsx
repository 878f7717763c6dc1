import {
  computePolygonBounds,
  createBoxProjection,
  simplifyLine,
  type Coverage,
  type LonLat,
  type Polygon,
} from '@swathline/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAP_COLORS, RADIUS, SPACING } from '../../theme';

const BOX = { width: 88, height: 88 };

interface CoverageThumbnailProps {
  boundary: Polygon;
  coverage: Pick<Coverage, 'trackLines' | 'swaths'> | null | undefined;
}

export const CoverageThumbnail = memo(
  ({ boundary, coverage }: CoverageThumbnailProps) => {
    const { project, metersPerUnit } = createBoxProjection(
      computePolygonBounds(boundary),
      { ...BOX, padding: SPACING.sm },
    );
    const buildPath = (lines: LonLat[][] = []) =>
      lines
        .map(line => simplifyLine(line, metersPerUnit / 4).map(project))
        .map(points => `M${points.join('L')}`)
        .join('');
    return (
      <View aria-hidden style={styles.thumbnail}>
        <Svg {...BOX}>
          <Path
            d={buildPath(coverage?.swaths.flatMap(swath => swath.coordinates))}
            fill={MAP_COLORS.swath}
            fillOpacity={0.7}
            fillRule="evenodd"
          />
          <Path
            d={buildPath(coverage?.trackLines)}
            fill="none"
            stroke={MAP_COLORS.lightCasing}
            strokeOpacity={0.5}
            strokeWidth={0.5}
          />
          <Path
            d={buildPath(boundary.coordinates)}
            fill="none"
            stroke={MAP_COLORS.boundary}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  thumbnail: {
    ...BOX,
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: MAP_COLORS.darkCasing,
  },
});
