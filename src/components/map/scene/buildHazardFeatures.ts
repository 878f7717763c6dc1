import {
  formatNumber,
  HAZARD_TYPE_LABELS,
  type Hazard,
  type HazardType,
  type Obstacle,
} from '@swathline/domain';
import { compact } from 'es-toolkit';
import { LIGHT_THEME, type Tone } from '../../../theme/themes';
import { MAP_COLORS } from '../../../theme/tokens';
import type { IconName } from '../../ui/Icon';
import {
  addLineCasing,
  createMarker,
  type FeatureMarker,
  type MapFeatures,
} from './mapFeatures';

export const HAZARD_ICONS: Record<HazardType | 'obstacle', IconName> = {
  tower: 'radio-tower',
  powerline: 'transmission-tower',
  house: 'home',
  apiary: 'bee',
  water: 'waves',
  other: 'alert',
  obstacle: 'eiffel-tower',
};

/** Red for what an aircraft can hit, amber for what drift can harm. */
const HAZARD_TONES: Record<HazardType, Tone> = {
  tower: 'danger',
  powerline: 'danger',
  other: 'danger',
  house: 'warning',
  apiary: 'warning',
  water: 'warning',
};

export type MapHazard = Pick<
  Hazard,
  'id' | 'type' | 'point' | 'heightFt' | 'lineGeometry'
>;
export type MapObstacle = Pick<
  Obstacle,
  'id' | 'type' | 'point' | 'heightAglFt'
>;

const formatHeight = (heightFt: number) => `${formatNumber(heightFt)} ft`;

function createHazardMarker(
  { id, type, point, heightFt }: MapHazard,
  isSelected: boolean,
): FeatureMarker {
  return createMarker(
    { kind: 'hazard', id },
    point,
    {
      shape: 'badge',
      tone: HAZARD_TONES[type],
      diameterPx: 26,
      icon: HAZARD_ICONS[type],
      isSelected,
    },
    compact([
      HAZARD_TYPE_LABELS[type],
      heightFt && formatHeight(heightFt),
    ]).join(', '),
  );
}

/** A marker for each hazard, and the line of each power line that has one. */
export function buildHazardFeatures(
  hazards: readonly MapHazard[],
  selectedHazardId?: string | null,
): MapFeatures {
  return {
    polylines: hazards.flatMap(({ id, lineGeometry }) =>
      lineGeometry
        ? addLineCasing(
            {
              id: `hazard:${id}`,
              points: lineGeometry.coordinates,
              color: LIGHT_THEME.colors.danger,
              width: 3,
            },
            MAP_COLORS.lightCasing,
          )
        : [],
    ),
    markers: hazards.map(hazard =>
      createHazardMarker(hazard, hazard.id === selectedHazardId),
    ),
  };
}

export function buildObstacleFeatures(
  obstacles: readonly MapObstacle[],
): MapFeatures {
  return {
    markers: obstacles.map(({ id, type, point, heightAglFt }) =>
      createMarker(
        { kind: 'obstacle', id },
        point,
        {
          shape: 'badge',
          tone: 'danger',
          diameterPx: 26,
          icon: HAZARD_ICONS.obstacle,
          caption: formatHeight(heightAglFt),
        },
        `FAA obstacle, ${type.toLowerCase()}, ${formatHeight(heightAglFt)}`,
      ),
    ),
  };
}
