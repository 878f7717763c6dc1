import { capitalize, xor } from 'es-toolkit';
import {
  EXTERNAL_APP_SCHEMES,
  getPermissionKey,
  type ExternalApp,
  type PermissionSetting,
} from '../simulator/deviceState';
import { useDeviceState } from '../simulator/useDeviceState';
import {
  ControlButton,
  ControlGroup,
  SelectControl,
  SwitchControl,
} from './controls';
import type { HarnessDevice } from './HarnessDevice';

const PERMISSION_NAMES = ['location', 'camera', 'notifications'] as const;
const PERMISSION_OPTIONS: [PermissionSetting, string][] = [
  ['granted', 'Allowed'],
  ['approximate', 'Approximate'],
  ['prompt', 'Ask next time'],
  ['denied', 'Denied'],
  ['blocked', 'Blocked'],
];
const DISK_OPTIONS = [
  ['normal', '16 GB free'],
  ['low', '50 MB free'],
  ['full', 'Full'],
] as const;
const EXTERNAL_APPS = Object.keys(EXTERNAL_APP_SCHEMES) as ExternalApp[];

export function SystemControls({
  device: { simulator, environment },
}: {
  device: HarnessDevice;
}) {
  const state = useDeviceState(simulator, [
    'locationPermission',
    'cameraPermission',
    'notificationsPermission',
    'isLocationServiceEnabled',
    'isPushRegistrationFailing',
    'diskSpace',
    'installedApps',
  ]);
  return (
    <>
      <ControlGroup title="Permissions">
        {PERMISSION_NAMES.map(name => (
          <SelectControl
            key={name}
            label={capitalize(name)}
            value={state[getPermissionKey(name)]}
            options={PERMISSION_OPTIONS.filter(
              ([setting]) => name === 'location' || setting !== 'approximate',
            )}
            onChange={setting => simulator.setPermission(name, setting)}
          />
        ))}
        <SwitchControl
          label="Location services"
          value={state.isLocationServiceEnabled}
          onChange={isLocationServiceEnabled =>
            simulator.updateState({ isLocationServiceEnabled })
          }
        />
      </ControlGroup>
      <ControlGroup title="Push and storage">
        <ControlButton
          icon="bell-ring-outline"
          label="Fire a push"
          onClick={() =>
            simulator.emitEvent('pushMessage', environment.samplePushMessage)
          }
        />
        <SwitchControl
          label="Push registration fails"
          value={state.isPushRegistrationFailing}
          onChange={isPushRegistrationFailing =>
            simulator.updateState({ isPushRegistrationFailing })
          }
        />
        <SelectControl
          label="Disk"
          value={state.diskSpace}
          options={DISK_OPTIONS}
          onChange={diskSpace => simulator.updateState({ diskSpace })}
        />
      </ControlGroup>
      <ControlGroup title="Installed apps">
        {EXTERNAL_APPS.map(app => (
          <SwitchControl
            key={app}
            label={app}
            value={state.installedApps.includes(app)}
            onChange={() =>
              simulator.updateState({
                installedApps: xor(state.installedApps, [app]),
              })
            }
          />
        ))}
      </ControlGroup>
    </>
  );
}
