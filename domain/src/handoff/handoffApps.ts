import { z } from 'zod';
import { formatDecimalDegrees } from '../geometry';
import type { LonLat } from '../model';

export const handoffAppIdSchema = z.enum([
  'foreFlight',
  'garminPilot',
  'appleMaps',
  'googleMaps',
  'waze',
]);
export type HandoffAppId = z.infer<typeof handoffAppIdSchema>;
export type HandoffPlatform = 'ios' | 'android';
export type HandoffKind = 'flight' | 'road';

export interface HandoffApp {
  id: HandoffAppId;
  name: string;
  kind: HandoffKind;
  /** Can be opened only when the app is installed, unlike an https link. */
  detectionUrl: string;
  buildStopUrl(stop: LonLat): string;
  /** Only flight apps take a whole route. */
  buildRouteUrl?(stops: readonly LonLat[]): string;
}

interface HandoffAppDefinition extends Omit<HandoffApp, 'detectionUrl'> {
  /** Has an entry for each platform on which the app exists. */
  detectionUrls: Partial<Record<HandoffPlatform, string>>;
}

function formatStop(stop: LonLat, separator: string): string {
  return formatDecimalDegrees(stop, 6).replace(', ', separator);
}

function defineFlightLinks(urlPrefix: string) {
  const buildRouteUrl = (stops: readonly LonLat[]) =>
    urlPrefix + stops.map(stop => formatStop(stop, '/')).join('+');
  return {
    kind: 'flight',
    buildStopUrl: (stop: LonLat) => buildRouteUrl([stop]),
    buildRouteUrl,
  } as const;
}

function defineRoadLink(buildUrl: (destination: string) => string) {
  return {
    kind: 'road',
    buildStopUrl: (stop: LonLat) => buildUrl(formatStop(stop, ',')),
  } as const;
}

const HANDOFF_APPS: readonly HandoffAppDefinition[] = [
  {
    id: 'foreFlight',
    name: 'ForeFlight',
    detectionUrls: { ios: 'foreflightmobile://maps/search' },
    ...defineFlightLinks('foreflightmobile://maps/search?q='),
  },
  {
    id: 'garminPilot',
    name: 'Garmin Pilot',
    detectionUrls: {
      ios: 'garminpilot://flightplan',
      android: 'garminpilot://flightplan',
    },
    ...defineFlightLinks('garminpilot://flightplan?route='),
  },
  {
    id: 'appleMaps',
    name: 'Apple Maps',
    detectionUrls: { ios: 'maps://' },
    ...defineRoadLink(destination => `maps://?daddr=${destination}&dirflg=d`),
  },
  {
    id: 'googleMaps',
    name: 'Google Maps',
    detectionUrls: {
      ios: 'comgooglemaps://',
      android: 'google.navigation:q=0,0',
    },
    ...defineRoadLink(
      destination =>
        `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving`,
    ),
  },
  {
    id: 'waze',
    name: 'Waze',
    detectionUrls: { ios: 'waze://', android: 'waze://' },
    ...defineRoadLink(destination => `waze://?ll=${destination}&navigate=yes`),
  },
];

export function listHandoffApps(platform: HandoffPlatform): HandoffApp[] {
  return HANDOFF_APPS.flatMap(({ detectionUrls, ...app }) => {
    const detectionUrl = detectionUrls[platform];
    return detectionUrl ? { ...app, detectionUrl } : [];
  });
}
