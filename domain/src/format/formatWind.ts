import { formatBearing, getCompassPoint } from '../geometry';
import type { RecordContent } from '../model';
import { formatNumber } from './numbers';

export type Wind = Pick<RecordContent, 'windMph' | 'windDir'>;

/** "6 mph from 160° SSE", or "Calm". */
export function formatWind({ windMph, windDir }: Wind): string {
  if (windMph === 0) {
    return 'Calm';
  }
  const speedText = `${formatNumber(windMph, 1, 0)} mph`;
  return windDir === null
    ? speedText
    : `${speedText} from ${formatBearing(windDir)} ${getCompassPoint(windDir, 16)}`;
}
