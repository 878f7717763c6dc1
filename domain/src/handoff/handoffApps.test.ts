import { expect, test } from 'vitest';
import type { LonLat } from '../model';
import { listHandoffApps } from './handoffApps';

const FIRST_STOP: LonLat = [-103.70338912, 40.2453674];
const SECOND_STOP: LonLat = [-104, 40.5];

test('listHandoffApps omits the iOS-only apps on Android', () => {
  expect(listHandoffApps('android').map(app => [app.name, app.kind])).toEqual([
    ['Garmin Pilot', 'flight'],
    ['Google Maps', 'road'],
    ['Waze', 'road'],
  ]);
});

test('buildStopUrl puts latitude before longitude for every app', () => {
  expect(
    listHandoffApps('ios').map(app => app.buildStopUrl(FIRST_STOP)),
  ).toEqual([
    'foreflightmobile://maps/search?q=40.245367/-103.703389',
    'garminpilot://flightplan?route=40.245367/-103.703389',
    'maps://?daddr=40.245367,-103.703389&dirflg=d',
    'https://www.google.com/maps/dir/?api=1&destination=40.245367,-103.703389&travelmode=driving',
    'waze://?ll=40.245367,-103.703389&navigate=yes',
  ]);
});

test('only flight apps build a route, with its stops in order', () => {
  expect(
    listHandoffApps('ios').flatMap(
      app => app.buildRouteUrl?.([SECOND_STOP, FIRST_STOP]) ?? [],
    ),
  ).toEqual([
    'foreflightmobile://maps/search?q=40.500000/-104.000000+40.245367/-103.703389',
    'garminpilot://flightplan?route=40.500000/-104.000000+40.245367/-103.703389',
  ]);
});

test.each([
  [
    'ios',
    ['foreflightmobile:', 'garminpilot:', 'maps:', 'comgooglemaps:', 'waze:'],
  ],
  ['android', ['garminpilot:', 'google.navigation:', 'waze:']],
] as const)(
  'each %s app is detected by its own scheme',
  (platform, expectedSchemes) => {
    expect(
      listHandoffApps(platform).map(app => new URL(app.detectionUrl).protocol),
    ).toEqual(expectedSchemes);
  },
);
