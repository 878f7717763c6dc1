import { formatCount, type HandoffApp } from '@swathline/domain';
import {
  useCurrentMember,
  useMemberServices,
} from '../../context/SessionContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePreference } from '../../hooks/usePreference';
import { openHandOffApp, planHandOff } from '../../usecases/handOff';
import { useActionSheet, useToast } from '../ui';
import {
  describeMissingApps,
  formatStopCoordinates,
  HANDOFF_KINDS,
  type HandOffStop,
} from './handOffTexts';

type HandOffStops = readonly [HandOffStop, ...HandOffStop[]];

/** The returned function opens the preferred app, or asks when there is none or `shouldAsk` is set. Several stops are a route. */
export function useHandOff() {
  const services = useMemberServices();
  const { role } = useCurrentMember();
  const [coordinateFormat] = usePreference('coordinateFormat');
  const showActionSheet = useActionSheet();
  const showToast = useToast();

  async function openApp(
    stops: HandOffStops,
    apps: readonly HandoffApp[],
    app: HandoffApp,
  ): Promise<void> {
    const [firstStop, ...otherStops] = stops;
    const isOpened = await openHandOffApp(services, app, [
      firstStop.centroid,
      ...otherStops.map(stop => stop.centroid),
    ]);
    if (!isOpened) {
      const otherApps = apps.filter(other => other !== app);
      await askForApp(stops, otherApps, `${app.name} did not open.`);
    }
  }

  async function askForApp(
    stops: HandOffStops,
    apps: readonly HandoffApp[],
    subtitle = 'The app you choose is remembered.',
  ): Promise<void> {
    const isRoute = stops.length > 1;
    const coordinates = formatStopCoordinates(stops, coordinateFormat);
    const choice = await showActionSheet<HandoffApp | 'copy'>({
      title: `Hand off ${isRoute ? formatCount(stops.length, 'stop') : stops[0].name}`,
      subtitle,
      actions: [
        ...apps.map(app => ({
          value: app,
          label: app.name,
          detail: HANDOFF_KINDS[app.kind].label,
          icon: HANDOFF_KINDS[app.kind].icon,
        })),
        {
          value: 'copy',
          label: 'Copy coordinates',
          detail: isRoute ? 'One line for each stop' : coordinates,
          icon: 'content-copy',
        },
      ],
    });
    if (choice === 'copy') {
      services.adapters.clipboard.setText(coordinates);
      showToast({ message: 'Coordinates copied.' });
    } else if (choice) {
      await openApp(stops, apps, choice);
    }
  }

  return useAsyncAction(
    async (
      [firstStop, ...otherStops]: readonly HandOffStop[],
      options?: { shouldAsk?: boolean },
    ) => {
      if (!firstStop) {
        return;
      }
      const stops: HandOffStops = [firstStop, ...otherStops];
      const { installedApps, defaultApp, missingApps } = await planHandOff(
        services,
        role,
        stops.length,
      );
      await (defaultApp && !options?.shouldAsk
        ? openApp(stops, installedApps, defaultApp)
        : askForApp(stops, installedApps, describeMissingApps(missingApps)));
    },
  ).run;
}
