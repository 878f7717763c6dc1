import {
  computeLabelPoint,
  computePolygonBounds,
  createBoxProjection,
  simplifyPolygon,
  type Field,
} from '@swathline/domain';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  createThemedStyles,
  RADIUS,
  useTheme,
  type Tone,
} from '../../../theme';
import { AppText } from '../AppText';

type FieldShape = Pick<Field, 'boundary' | 'centroid'>;

interface FieldThumbnailProps {
  field: FieldShape;
  /** The stop number, drawn inside the shape. */
  number?: number;
  tone?: Tone;
  size?: number;
}

function projectShape({ boundary, centroid }: FieldShape, size: number) {
  const { project, metersPerUnit } = createBoxProjection(
    computePolygonBounds(boundary),
    { width: size, height: size, padding: size / 8 },
  );
  const outline = simplifyPolygon(boundary, metersPerUnit / 8);
  const [labelX, labelY] = project(
    computeLabelPoint({ boundary: outline, centroid }),
  );
  return {
    path: outline.coordinates
      .map(ring => `M${ring.map(project).join('L')}Z`)
      .join(''),
    labelOffset: { left: labelX - size / 2, top: labelY - size / 2 },
  };
}

export function FieldThumbnail({
  field: { boundary, centroid },
  number,
  tone = 'primary',
  size = 56,
}: FieldThumbnailProps) {
  const styles = useStyles();
  const color = useTheme().colors[tone];
  const box = { width: size, height: size };
  const { path, labelOffset } = useMemo(
    () => projectShape({ boundary, centroid }, size),
    [boundary, centroid, size],
  );
  return (
    <View style={[styles.thumbnail, box]}>
      <Svg {...box}>
        <Path
          d={path}
          fill={color}
          fillOpacity={0.16}
          fillRule="evenodd"
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      {number !== undefined && (
        <View style={[styles.label, box, labelOffset]}>
          <AppText variant="label" allowFontScaling={false}>
            {number}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: colors.inset,
  },
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
