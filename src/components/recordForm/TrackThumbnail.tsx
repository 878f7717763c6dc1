import {
  computePolygonBounds,
  createBoxProjection,
  findSprayedPasses,
  METERS_PER_FOOT,
  simplifyLine,
  splitTrackAtGaps,
  type LonLat,
  type Polygon,
  type TrackLogPoint,
} from '@swathline/domain';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';
import { MAP_COLORS, RADIUS, SPACING } from '../../theme';

const BOX = { width: 88, height: 88 };

interface TrackThumbnailProps {
  boundary: Polygon;
  points: readonly TrackLogPoint[] | undefined;
  swathWidthFt: number | null;
}

/** Swaths are strokes under a clip path: `computeCoverage` takes seconds for a long track on a phone. */
export const TrackThumbnail = memo(
  ({ boundary, points = [], swathWidthFt }: TrackThumbnailProps) => {
    const clipId = useId();
    const { project, metersPerUnit } = createBoxProjection(
      computePolygonBounds(boundary),
      { ...BOX, padding: SPACING.sm },
    );
    const buildPath = (lines: LonLat[][]) =>
      lines
        .map(line => simplifyLine(line, metersPerUnit / 4).map(project))
        .map(line => `M${line.join('L')}`)
        .join('');
    const boundaryPath = buildPath(boundary.coordinates);
    return (
      <View aria-hidden style={styles.thumbnail}>
        <Svg {...BOX} fill="none">
          <Defs>
            <ClipPath id={clipId}>
              <Path d={boundaryPath} clipRule="evenodd" />
            </ClipPath>
          </Defs>
          <Path
            d={buildPath(splitTrackAtGaps(points))}
            stroke={MAP_COLORS.lightCasing}
            strokeOpacity={0.5}
            strokeWidth={0.5}
          />
          {swathWidthFt !== null && (
            <Path
              d={buildPath(findSprayedPasses(points))}
              clipPath={`url(#${clipId})`}
              stroke={MAP_COLORS.swath}
              strokeOpacity={0.7}
              strokeWidth={(swathWidthFt * METERS_PER_FOOT) / metersPerUnit}
            />
          )}
          <Path
            d={boundaryPath}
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
