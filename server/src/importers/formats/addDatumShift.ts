/** EPSG:1173, the mean shift for the contiguous US (10 m). proj4 ships no NAD27 grid. */
const NAD27_SHIFT = '-8,160,176';

/** EPSG's TOWGS84 parameters, by the ESRI and OGC names of datums that proj4 would leave unshifted. */
const DATUM_SHIFTS: [datumName: RegExp, parameters: string][] = [
  [/North.American.*1927|NAD.?(19)?27/i, NAD27_SHIFT],
  [/South.American.*1969/i, '-57,1,-41'],
  [/Corrego.Alegre/i, '-206,172,-6'],
  [/Campo.Inchauspe/i, '-148,136,90'],
  [/Australian.*1966/i, '-133,-48,148'],
  [/Australian.*1984/i, '-134,-48,149'],
  [/European.*1950/i, '-87,-98,-121'],
  [/Hauptdreiecksnetz/i, '598.1,73.7,418.2,0.202,0.045,-2.455,6.7'],
  [/Belge.1972/i, '-106.869,52.298,-103.724,0.337,-0.457,1.842,-1.275'],
  [/Unified.Trigonometrical/i, '589,76,480'],
];

/** The datums that proj4 shifts by name. */
const BUILT_IN_DATUM =
  /OSGB.?(19)?36|Great.Britain.1936|Amersfoort|CH1903|S.JTSK|TM65|Datum.of.1965|New.Zealand.*1949/i;

const WKT_DATUM =
  /DATUM\["([^"]*)",\s*(SPHEROID\["[^"]*",\s*([\d.]+),\s*([\d.]+)(?:,\s*AUTHORITY\[[^\]]*\])?\s*\])/i;
const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;

/**
 * Adds the shift to WGS84 that a .prj usually omits. Throws RangeError for a local datum without
 * a known shift, because its positions would be wrong by up to several hundred meters.
 */
export function addDatumShift(definition: string): string {
  const [datum, name = '', spheroid, semiMajorAxisM, inverseFlattening] =
    definition.match(WKT_DATUM) ?? [];
  if (!datum || /TOWGS84/i.test(definition)) {
    return definition.replace(
      '+datum=NAD27',
      `+ellps=clrk66 +towgs84=${NAD27_SHIFT}`,
    );
  }
  const shift = DATUM_SHIFTS.find(([pattern]) => pattern.test(name))?.[1];
  if (shift) {
    return definition.replace(
      datum,
      `DATUM["Shifted",${spheroid},TOWGS84[${shift}]`,
    );
  }
  const isSphere = Number(inverseFlattening) === 0;
  const isGeocentric =
    Math.abs(Number(semiMajorAxisM) - WGS84_SEMI_MAJOR_AXIS_M) < 3;
  if (!isSphere && !isGeocentric && !BUILT_IN_DATUM.test(name)) {
    throw new RangeError(`no shift to WGS84 for datum name=${name}`);
  }
  return definition;
}
