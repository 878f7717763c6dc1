import { listHandoffApps, type HandoffKind } from '@swathline/domain';
import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { usePreference } from '../../hooks/usePreference';
import { preferencesSchema } from '../../services/preferences/preferencesSchema';
import { APP_PREFERENCE_NAMES } from '../../usecases/handOff';
import { PreferenceControl } from '../settings/PreferenceControl';
import { SectionCard, SelectInput } from '../ui';
import { HANDOFF_KINDS } from './handOffTexts';

const NO_APP_OPTION = { value: 'none', label: 'Ask next time' };

function AppSelect({ kind }: { kind: HandoffKind }) {
  const name = APP_PREFERENCE_NAMES[kind];
  const [appId, setAppId] = usePreference(name);
  const appOptions = listHandoffApps(useDeviceAdapters().deviceInfo.platform)
    .filter(app => app.kind === kind)
    .map(app => ({ value: app.id, label: app.name }));
  return (
    <SelectInput
      label={HANDOFF_KINDS[kind].label}
      options={[NO_APP_OPTION, ...appOptions]}
      value={appId ?? NO_APP_OPTION.value}
      onChange={value => setAppId(preferencesSchema.shape[name].parse(value))}
    />
  );
}

export function HandOffSection() {
  return (
    <SectionCard title="Hand-off" layout="content">
      <AppSelect kind="flight" />
      <AppSelect kind="road" />
      <PreferenceControl
        name="coordinateFormat"
        label="Copy coordinates as"
        options={[
          { value: 'decimalDegrees', label: 'Decimal' },
          { value: 'degreesMinutes', label: 'Deg & min' },
        ]}
      />
    </SectionCard>
  );
}
