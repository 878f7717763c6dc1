import {
  METERS_PER_FOOT,
  MPS_PER_KNOT,
  MPS_PER_MPH,
  normalizeColumnName,
} from '@swathline/domain';
import { mapValues } from 'es-toolkit';
import {
  formatPropertyValue,
  type Layer,
  type LayerFeature,
} from '../formats/layer';

/** Each pattern matches a normalized header; its group captures the unit. */
const COLUMN_PATTERNS = {
  latitude:
    /^(?:gps|gnss|position|decimal)?lat(?:itude)?(?:dd|dec|decimal|deg|degs|degrees|wgs84|ns|n|y)*$/,
  longitude:
    /^(?:gps|gnss|position|decimal)?(?:lon|long|lng|longitude)(?:dd|dec|decimal|deg|degs|degrees|wgs84|ew|e|x)*$/,
  y: /^(?:point|gps)?y(?:coord|coordinate)?$/,
  x: /^(?:point|gps)?x(?:coord|coordinate)?$/,
  time: /^(?:iso|gps|utc|gmt|local|lcl|log)?(?:date)?time(?:stamp)?(?:utc|gmt|z|local|iso|s|ms|hhmmss)?$/,
  date: /^(?:gps|utc|gmt|local|lcl|log)?date(?:utc|gmt|local)?$/,
  altitude: /^(?:gps)?(?:altitude|alt|elevation|elev|ele)(?:msl)?(.*)$/,
  speed: /^(?:gps|ground|gnd)?(?:speed|spd)(.*)$/,
  swathWidth: /^(?:swathwidth|swathwdth|swthwdth|swath|boomwidth|width)(.*)$/,
  spray:
    /^(?:is)?(?:spray|sprayer|spraying|boom|booms|master|applying|valve|onoff)(?:on|onoff|state|status|stat|switch|flag)?$/,
  rate: /^(?:(?:as|vr)?(?:applied|appld|application|app|actual|act|spray|flow)(?:rate?|rt)|rate(?:app|act)|rtapd|gpa$|rate(?:$|gal|gpa|lb|lha|kg|mass|vol))/,
  section: /^section(?:id|no|number)?$/,
};

const METERS_BY_UNIT = {
  m: 1,
  meters: 1,
  metres: 1,
  ft: METERS_PER_FOOT,
  feet: METERS_PER_FOOT,
};
const MPS_BY_UNIT = {
  ms: 1,
  mps: 1,
  mph: MPS_PER_MPH,
  kt: MPS_PER_KNOT,
  kts: MPS_PER_KNOT,
  knots: MPS_PER_KNOT,
  kmh: 1 / 3.6,
  kph: 1 / 3.6,
};
const SI_FACTOR_BY_UNIT = new Map(
  Object.entries({ ...METERS_BY_UNIT, ...MPS_BY_UNIT }),
);

export interface LogColumn {
  name: string;
  /** Converts a value to meters or meters per second; undefined when the file states no unit. */
  siFactor: number | undefined;
  isUtc: boolean;
}

/** The matching columns of each quantity, in file order. */
export type LogColumns = Record<keyof typeof COLUMN_PATTERNS, LogColumn[]>;

export function findLogColumns(
  names: string[],
  units: Layer['units'] = {},
): LogColumns {
  return mapValues(COLUMN_PATTERNS, pattern =>
    names.flatMap(name => {
      const header = normalizeColumnName(name + (units[name] ?? ''));
      const match = header.match(pattern);
      return match
        ? {
            name,
            siFactor: SI_FACTOR_BY_UNIT.get(match[1] ?? ''),
            isUtc: /utc|gmt|z$/.test(header),
          }
        : [];
    }),
  );
}

export function findLayerColumns({ features, units }: Layer): LogColumns {
  const names = new Set<string>();
  for (const { properties } of features) {
    for (const name in properties) {
      if (!names.has(name) && formatPropertyValue(properties[name])) {
        names.add(name);
      }
    }
  }
  return findLogColumns([...names], units);
}

export function readCell(
  { properties }: LayerFeature,
  column: LogColumn | undefined,
): string {
  return column ? formatPropertyValue(properties[column.name]) : '';
}

/** The last point or comma is the decimal separator, and parentheses negate. NaN for an empty cell or other text. */
export function parseDecimal(text: string): number {
  return text
    ? Number(
        text
          .normalize('NFKC')
          .replace('−', '-')
          .replace(/^\((.+)\)$/, '-$1')
          .replace(/[., ](?=\d{3}[.,])/g, '')
          .replace(',', '.'),
      )
    : NaN;
}

/** In SI units, from the first of `columns` that states its unit. */
export function readMeasurement(
  feature: LayerFeature,
  columns: LogColumn[],
): number | null {
  const column = columns.find(({ siFactor }) => siFactor);
  const value =
    parseDecimal(readCell(feature, column)) * (column?.siFactor ?? NaN);
  return Number.isFinite(value) ? value : null;
}
