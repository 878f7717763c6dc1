import type { DeviceSimulator } from '../simulator/DeviceSimulator';
import { useDeviceState } from '../simulator/useDeviceState';
import { ControlButton, ControlGroup } from './controls';

/** What the app has handed to the simulated operating system. */
export function DeviceOutput({ simulator }: { simulator: DeviceSimulator }) {
  const {
    lastOpenedUrl,
    clipboardText,
    backgroundNotice,
    isKeptAwake,
    notifications,
  } = useDeviceState(simulator, [
    'lastOpenedUrl',
    'clipboardText',
    'backgroundNotice',
    'isKeptAwake',
    'notifications',
  ]);
  return (
    <ControlGroup title="From the app">
      <dl>
        <dt>Last opened link</dt>
        <dd>{lastOpenedUrl ?? 'None'}</dd>
        <dt>Clipboard</dt>
        <dd>{clipboardText ?? 'Empty'}</dd>
        <dt>Background task</dt>
        <dd>{backgroundNotice?.title ?? 'Not running'}</dd>
        <dt>Screen kept awake</dt>
        <dd>{isKeptAwake ? 'Yes' : 'No'}</dd>
      </dl>
      {notifications.map(({ id, title, body }) => (
        <ControlButton
          key={id}
          icon="bell-outline"
          label={`${title}: ${body}`}
          onClick={() => simulator.openNotification(id)}
        />
      ))}
    </ControlGroup>
  );
}
