import { useStore } from 'zustand';
import {
  describePermissionProblem,
  PERMISSION_TEXTS,
} from '../components/permissions/permissionTexts';
import { useConfirm } from '../components/ui/overlays/DialogProvider';
import { useAppServices } from '../context/SessionContext';
import type { PermissionName } from '../device';
import { useAsyncAction } from './useAsyncAction';

export function usePermission(name: PermissionName) {
  const { permissionMonitor, adapters } = useAppServices();
  const confirm = useConfirm();
  const { icon, explanation } = PERMISSION_TEXTS[name];
  const { run: openSettings } = useAsyncAction(() =>
    adapters.permissionManager.openSettings(),
  );

  const { run: runPermissionFlow } = useAsyncAction(async () => {
    let status = await permissionMonitor.checkPermission(name);
    if (status === 'denied' || status === 'approximate') {
      const isAccepted = await confirm({
        ...explanation,
        icon,
        confirmLabel: 'Continue',
        cancelLabel: 'Not now',
      });
      if (!isAccepted) {
        return false;
      }
      status = await permissionMonitor.requestPermission(name);
    }
    if (status === 'granted') {
      return true;
    }
    const shouldOpenSettings = await confirm({
      ...describePermissionProblem(name, status),
      icon,
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) {
      await openSettings();
    }
    return false;
  });

  return {
    /** null until the first check. */
    status: useStore(permissionMonitor.store, statuses => statuses[name]),
    openSettings,
    /** Explains, asks, and offers the settings app when refused. Resolves true when the permission is granted. */
    async ensurePermission(): Promise<boolean> {
      const outcome = await runPermissionFlow();
      return outcome.isSuccess && outcome.result;
    },
  };
}
