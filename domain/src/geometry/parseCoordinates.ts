import { uniqBy } from 'es-toolkit';
import type { LonLat } from '../model';
import { computeDistanceM } from './geodesic';
import { isValidLonLat } from './units';

const PROBLEM_MESSAGES = {
  unreadable:
    'Enter latitude and longitude, like 40.58, -102.3 or N40 34.8 W102 18.0.',
  ambiguous:
    'These numbers can be read more than one way. Add N or S and E or W.',
  out_of_range:
    'Latitude goes up to 90 and longitude up to 180. Minutes and seconds must be under 60.',
  missing_hemisphere:
    'That is far from your fields. Is a minus sign missing? Add N or S and E or W.',
  swapped_axes:
    'That is far from your fields. Put the latitude first, or add N or S and E or W.',
};
type CoordinateProblem = keyof typeof PROBLEM_MESSAGES;

export type CoordinateParseResult =
  | { isValid: true; point: LonLat }
  | { isValid: false; problem: CoordinateProblem; message: string };

interface Angle {
  /** NaN if minutes or seconds are 60 or more. */
  degrees: number;
  axis: 'lat' | 'lon' | null;
}

const MAX_INPUT_LENGTH = 2000;
const NEARBY_DISTANCE_M = 1_000_000;

/** A dropped pin (!3d…!4d…) precedes the view center (@…), since a link can hold both. */
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|ll|query|daddr|destination|coordinate)=(-?[\d.]+)(?:,|%2C)(?:\+|%20)?(-?[\d.]+)/i,
  /(?:geo:|\/@)(-?[\d.]+),(-?[\d.]+)/i,
];
const ANGLE_PATTERN =
  /^(LAT|LON)? ?([NSEW])? ?([+-])? ?(\d+(?:\.\d+)?)(?:(?:° ?| )(\d+(?:\.\d+)?)(?:(?:' ?| )(\d+(?:\.\d+)?)"?|'?)|°?) ?([NSEW])?$/;
/** Aviation's DDMM[SS] and DDDMM[SS]. */
const PACKED_PATTERNS = {
  lat: /^(\d\d)(\d\d(?:\.\d+)?)(\d\d(?:\.\d+)?)?$/,
  lon: /^([01]\d\d)(\d\d(?:\.\d+)?)(\d\d(?:\.\d+)?)?$/,
};

function normalizeText(input: string): string {
  const link = LINK_PATTERNS.map(pattern => pattern.exec(input)).find(Boolean);
  return (link ? `${link[1]};${link[2]}` : input)
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚*]/g, '°')
    .replace(/[′‘’´`]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/\b(?:NORTH|SOUTH|EAST|WEST)\b/g, word => word.charAt(0))
    .replace(/\bLAT(?:ITUDE)?\b\.?/g, 'LAT')
    .replace(/\b(?:LON|LONG|LONGITUDE|LNG)\b\.?/g, 'LON')
    .replace(/[\s\u200B-\u200F\u202A-\u202E()[\]:=]+/g, ' ')
    .replace(/(\d) ?D ?(\d+) ?M ?([\d.]+) ?S/g, '$1°$2\'$3"')
    .replace(/ ?DEG(?:REES)?/g, '°')
    .replace(/ ([°'"])/g, '$1')
    .replace(
      /(^|[^\d.,])(\d+)-(\d\d)(?:-(?=\d)|(?=[. NSEW]|$))/g,
      (match, prefix, degrees, minutes) =>
        /[NS].*[EW]|[EW].*[NS]/i.test(input) || match.endsWith('-')
          ? `${prefix}${degrees}°${minutes}${match.endsWith('-') ? "'" : ''}`
          : match,
    )
    .replace(/^ |[ ,;.]+$/g, '')
    .replace(/^(["'])(.*)\1$/, '$2');
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text.replace(/(\d),(\d)/, '$1.$2'));
  if (!match) {
    return null;
  }
  const [, label, prefix, sign, first = '', second, third, suffix] = match;
  const letter = prefix ?? suffix;
  const isLetterNegative = letter === 'S' || letter === 'W';
  if (
    (prefix && suffix) ||
    (letter && sign && (sign === '-') !== isLetterNegative)
  ) {
    return null;
  }
  const marker = letter ?? label;
  const axis = marker
    ? ['N', 'S', 'LAT'].includes(marker)
      ? 'lat'
      : 'lon'
    : null;
  const packed = axis && !second ? PACKED_PATTERNS[axis].exec(first) : null;
  const parts = (packed?.slice(1) ?? [first, second, third]).filter(
    part => part !== undefined,
  );
  if (parts.slice(0, -1).some(part => part.includes('.'))) {
    return null;
  }
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  const magnitude =
    minutes < 60 && seconds < 60
      ? degrees + minutes / 60 + seconds / 3600
      : NaN;
  return {
    degrees: sign === '-' || isLetterNegative ? 0 - magnitude : magnitude,
    axis,
  };
}

/** Returns a point for every index at which `text` divides into two angles. */
function findInterpretations(text: string): LonLat[] {
  const points: LonLat[] = [];
  for (let index = 1; index < text.length; index++) {
    if (/[\d.]{2}/.test(text.slice(index - 1, index + 1))) {
      continue;
    }
    const first = parseAngle(text.slice(0, index));
    const second =
      first && parseAngle(text.slice(index).replace(/^ ?[,;/]? ?/, ''));
    if (first && second && !(first.axis && first.axis === second.axis)) {
      const isLonFirst =
        first.axis || second.axis
          ? first.axis === 'lon' || second.axis === 'lat'
          : Math.abs(first.degrees) > 90;
      points.push(
        isLonFirst
          ? [first.degrees, second.degrees]
          : [second.degrees, first.degrees],
      );
    }
  }
  return uniqBy(points, String);
}

function findLikelyMistake(
  [lon, lat]: LonLat,
  referencePoint: LonLat,
): CoordinateProblem | null {
  const isNearby = (point: LonLat) =>
    computeDistanceM(point, referencePoint) < NEARBY_DISTANCE_M;
  if (isNearby([lon, lat])) {
    return null;
  }
  if (
    isNearby([-lon, lat]) ||
    isNearby([lon, -lat]) ||
    isNearby([-lon, -lat])
  ) {
    return 'missing_hemisphere';
  }
  return isNearby([lat, lon]) ? 'swapped_axes' : null;
}

function createFailure(problem: CoordinateProblem): CoordinateParseResult {
  return { isValid: false, problem, message: PROBLEM_MESSAGES[problem] };
}

/**
 * Reads a position in decimal degrees, degrees and minutes, or degrees, minutes
 * and seconds, or from a map link. Latitude is first unless letters, labels or
 * a magnitude above 90 say otherwise. With `referencePoint`, such as a field of
 * the operation, a dropped minus sign or swapped order is reported.
 */
export function parseCoordinates(
  input: string,
  referencePoint?: LonLat | null,
): CoordinateParseResult {
  const text = input.length > MAX_INPUT_LENGTH ? '' : normalizeText(input);
  // "N40 34.8" and "40,58" are half of a position, although they divide into two angles.
  const interpretations = Number.isFinite(parseAngle(text)?.degrees)
    ? []
    : findInterpretations(text);
  const [point, alternative] = interpretations.filter(isValidLonLat);
  if (!point) {
    return createFailure(
      interpretations.length > 0 ? 'out_of_range' : 'unreadable',
    );
  }
  if (alternative) {
    return createFailure('ambiguous');
  }
  const mistake =
    referencePoint && !/[EW]/.test(text)
      ? findLikelyMistake(point, referencePoint)
      : null;
  return mistake ? createFailure(mistake) : { isValid: true, point };
}
