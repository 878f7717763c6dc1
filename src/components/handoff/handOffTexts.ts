import {
  formatDecimalDegrees,
  formatDegreesMinutes,
  type Field,
  type HandoffApp,
  type HandoffKind,
} from '@swathline/domain';
import type { Preferences } from '../../services/preferences/preferencesSchema';
import type { IconName } from '../ui/Icon';

export type HandOffStop = Pick<Field, 'name' | 'centroid'>;

export const HANDOFF_KINDS: Record<
  HandoffKind,
  { label: string; icon: IconName }
> = {
  flight: { label: 'Flight app', icon: 'airplane' },
  road: { label: 'Road app', icon: 'truck-outline' },
};

/** One stop gives bare coordinates, ready for a search box. A route gives a named line per stop. */
export function formatStopCoordinates(
  stops: readonly HandOffStop[],
  format: Preferences['coordinateFormat'],
): string {
  const formatPoint =
    format === 'degreesMinutes' ? formatDegreesMinutes : formatDecimalDegrees;
  return stops
    .map(
      ({ name, centroid }) =>
        `${stops.length > 1 ? `${name}: ` : ''}${formatPoint(centroid)}`,
    )
    .join('\n');
}

export function describeMissingApps(
  apps: readonly HandoffApp[],
): string | undefined {
  const [firstApp] = apps;
  if (!firstApp) {
    return undefined;
  }
  const names = apps.map(app => app.name).join(', ');
  return apps.length === 1
    ? `${names} is not installed on this device.`
    : `No ${firstApp.kind} app is installed on this device (${names}).`;
}
