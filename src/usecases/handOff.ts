import {
  isGroundRole,
  listHandoffApps,
  type HandoffApp,
  type HandoffKind,
  type LonLat,
  type Role,
} from '@swathline/domain';
import { partition } from 'es-toolkit';
import { preferencesSchema } from '../services/preferences/preferencesSchema';
import type { UseCaseContext } from './UseCaseContext';

type HandOffContext = Pick<UseCaseContext, 'adapters' | 'preferences'>;

export const APP_PREFERENCE_NAMES = {
  flight: 'flightApp',
  road: 'roadApp',
} as const;

export interface HandOffPlan {
  /** The installed apps that accept the points; those of the role's kind come first. */
  installedApps: HandoffApp[];
  /** Opens without a question. */
  defaultApp: HandoffApp | undefined;
  /** The preferred app if it is absent, else all apps of the role's kind if none is installed. */
  missingApps: HandoffApp[];
}

/** More than one point is a route, which only a flight app accepts. */
export async function planHandOff(
  { adapters, preferences }: HandOffContext,
  role: Role,
  pointCount: number,
): Promise<HandOffPlan> {
  const isRoute = pointCount > 1;
  const kind: HandoffKind = isGroundRole(role) && !isRoute ? 'road' : 'flight';
  const [roleApps, otherApps] = partition(
    listHandoffApps(adapters.deviceInfo.platform),
    app => app.kind === kind,
  );
  const apps = isRoute ? roleApps : [...roleApps, ...otherApps];
  const detectionResults = await Promise.all(
    apps.map(app => adapters.linkHandler.canOpenUrl(app.detectionUrl)),
  );
  const installedApps = apps.filter((_app, index) => detectionResults[index]);
  const isPreferred = (app: HandoffApp) =>
    preferences.store.getState()[APP_PREFERENCE_NAMES[app.kind]] === app.id;

  const preferredApp = roleApps.find(isPreferred);
  if (preferredApp && !installedApps.includes(preferredApp)) {
    return {
      installedApps,
      defaultApp: undefined,
      missingApps: [preferredApp],
    };
  }
  return installedApps.some(app => app.kind === kind)
    ? { installedApps, defaultApp: preferredApp, missingApps: [] }
    : {
        installedApps,
        defaultApp: installedApps.find(isPreferred),
        missingApps: roleApps,
      };
}

/** Opens `app` at `points` and makes it the preferred app of its kind. Resolves false when the link does not open. */
export async function openHandOffApp(
  { adapters, preferences }: HandOffContext,
  app: HandoffApp,
  points: readonly [LonLat, ...LonLat[]],
): Promise<boolean> {
  try {
    await adapters.linkHandler.openUrl(
      app.buildRouteUrl?.(points) ?? app.buildStopUrl(points[0]),
    );
  } catch {
    return false;
  }
  const name = APP_PREFERENCE_NAMES[app.kind];
  await preferences.setPreference(
    name,
    preferencesSchema.shape[name].parse(app.id),
  );
  return true;
}
