import { deburr } from 'es-toolkit';
import { RefusalError } from '../api';
import type { LonLat } from '../model';
import { createGpxPosition, writeGpx } from './gpx';
import { formatXmlDecimal, writeXml } from './writeXml';

const FPL_MAX_WAYPOINTS = 300;
const FPL_TEXT_LENGTH = 25;
/** The schema allows 12 characters; 6 also fit a panel navigator's waypoint name. */
const FPL_IDENTIFIER_LENGTH = 6;
const FPL_WAYPOINT_TYPE = 'USER WAYPOINT';

export interface RouteWaypoint {
  name: string;
  point: LonLat;
}

/** Writes the stops both as waypoints and as a route, since some units read only one of the two. */
export function writeRouteGpx(
  title: string,
  waypoints: readonly RouteWaypoint[],
): string {
  const points = waypoints.map(({ name, point }) => ({
    ...createGpxPosition(point),
    name,
  }));
  return writeGpx({ wpt: points, rte: { name: title, rtept: points } });
}

function formatFplText(text: string): string {
  return deburr(text)
    .toUpperCase()
    .replace(/['’]/g, '')
    .replace(/[^A-Z0-9/]+/g, ' ')
    .trim()
    .slice(0, FPL_TEXT_LENGTH)
    .trim();
}

/** Writes a Garmin flight plan. Throws RefusalError above the format's 300 waypoints. */
export function writeRouteFpl(
  title: string,
  waypoints: readonly RouteWaypoint[],
): string {
  if (waypoints.length > FPL_MAX_WAYPOINTS) {
    throw new RefusalError(
      'payload_too_large',
      `A Garmin flight plan holds at most ${FPL_MAX_WAYPOINTS} stops. Share this route as GPX.`,
    );
  }
  // Stop numbers of equal width keep identifiers unique when a name starts with a digit.
  const digitCount = String(waypoints.length).length;
  const entries = waypoints.map(({ name, point: [lon, lat] }, index) => {
    const comment = formatFplText(name);
    const identifier =
      String(index + 1).padStart(digitCount, '0') +
      comment.replace(/[ /]/g, '');
    return {
      identifier: identifier.slice(0, FPL_IDENTIFIER_LENGTH),
      type: FPL_WAYPOINT_TYPE,
      'country-code': '',
      lat: formatXmlDecimal(lat),
      lon: formatXmlDecimal(lon),
      comment,
    };
  });
  return writeXml({
    'flight-plan': {
      '@_xmlns': 'http://www8.garmin.com/xmlschemas/FlightPlan/v1',
      'waypoint-table': { waypoint: entries },
      route: {
        'route-name': formatFplText(title),
        'flight-plan-index': 1,
        'route-point': entries.map(({ identifier }) => ({
          'waypoint-identifier': identifier,
          'waypoint-type': FPL_WAYPOINT_TYPE,
          'waypoint-country-code': '',
        })),
      },
    },
  });
}
