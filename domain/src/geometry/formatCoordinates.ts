import { round } from 'es-toolkit';
import type { LonLat } from '../model';

const MILLIMINUTES_PER_DEGREE = 60_000;

/** Latitude first: "40.58000, -102.30000". */
export function formatDecimalDegrees(
  [lon, lat]: LonLat,
  decimalCount = 5,
): string {
  // Rounding first keeps toFixed from printing "-0.00000".
  return [lat, lon]
    .map(angleDeg => round(angleDeg, decimalCount).toFixed(decimalCount))
    .join(', ');
}

function formatAngle(
  angleDeg: number,
  positiveLetter: string,
  negativeLetter: string,
): string {
  const milliminutes = Math.round(Math.abs(angleDeg) * MILLIMINUTES_PER_DEGREE);
  const degrees = Math.floor(milliminutes / MILLIMINUTES_PER_DEGREE);
  const minutes = ((milliminutes % MILLIMINUTES_PER_DEGREE) / 1000)
    .toFixed(3)
    .padStart(6, '0');
  return `${angleDeg < 0 && milliminutes > 0 ? negativeLetter : positiveLetter}${degrees}°${minutes}'`;
}

/** Degrees and decimal minutes: "N40°34.800' W102°18.000'". */
export function formatDegreesMinutes([lon, lat]: LonLat): string {
  return `${formatAngle(lat, 'N', 'S')} ${formatAngle(lon, 'E', 'W')}`;
}
