import { createRoot } from 'react-dom/client';
import type { PermissionName } from '../../src/device';
import { SystemDialog } from './SystemDialog';

const PROMPT_TITLES: Record<PermissionName, string> = {
  location: 'Allow Swathline to use your location?',
  camera: 'Allow Swathline to use the camera?',
  notifications: 'Allow Swathline to send notifications?',
};

/** Resolves true when the user allows the permission. */
export async function showPermissionPrompt(
  name: PermissionName,
): Promise<boolean> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const isAllowed = await new Promise<boolean>(resolve =>
    root.render(
      <SystemDialog
        title={PROMPT_TITLES[name]}
        cancelLabel="Don't allow"
        confirmLabel="Allow"
        onCancel={() => resolve(false)}
        onConfirm={() => resolve(true)}
      />,
    ),
  );
  root.unmount();
  container.remove();
  return isAllowed;
}
