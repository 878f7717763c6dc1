import { capitalize, compact } from 'es-toolkit';
import {
  formatCalendarDate,
  formatNumber,
  HAZARD_TYPE_LABELS,
} from '../format';
import type { HazardSource, NearbyHazard } from '../geometry';
import type { Hazard, HazardType, Obstacle } from '../model';

/** Never "clear": towers under 200 ft are often absent from the FAA file. */
export const NO_HAZARDS_LABEL = 'No hazards recorded';

/** The Digital Obstacle File's lighting code for an obstacle without lights. */
const UNLIT_CODE = 'N';

export interface HazardDescription {
  type: HazardType | 'obstacle';
  /** "Tower, 190 ft" */
  title: string;
  /** A hazard's note, or an obstacle's source and date. */
  detail: string;
}

export function describeNearbyHazard(entry: HazardSource): HazardDescription {
  if (entry.kind === 'hazard') {
    const { type, heightFt, note } = entry.hazard;
    return {
      type,
      title: compact([
        HAZARD_TYPE_LABELS[type],
        heightFt && `${formatNumber(heightFt)} ft`,
      ]).join(', '),
      detail: note,
    };
  }
  const { type, heightAglFt, lighting, fileDate } = entry.obstacle;
  return {
    type: 'obstacle',
    title: compact([
      capitalize(type) || 'Obstacle',
      `${formatNumber(heightAglFt)} ft AGL`,
      lighting === UNLIT_CODE && 'unlit',
    ]).join(', '),
    detail: `FAA file of ${formatCalendarDate(fileDate, 'full')}`,
  };
}

export function getHazardRows(entries: readonly NearbyHazard[]): {
  hazards: Hazard[];
  obstacles: Obstacle[];
} {
  return {
    hazards: entries.flatMap(entry =>
      entry.kind === 'hazard' ? entry.hazard : [],
    ),
    obstacles: entries.flatMap(entry =>
      entry.kind === 'obstacle' ? entry.obstacle : [],
    ),
  };
}
