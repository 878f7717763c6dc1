import { listHandoffApps, type HandoffKind } from '@swathline/domain';
import { useState } from 'react';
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
  // The Android picker reverts a choice that the next render does not show, and the save is asynchronous.
  const [pendingValue, setPendingValue] = useState<string | null>(null);
  const appOptions = listHandoffApps(useDeviceAdapters().deviceInfo.platform)
    .filter(app => app.kind === kind)
    .map(app => ({ value: app.id, label: app.name }));

  async function selectApp(value: string): Promise<void> {
    setPendingValue(value);
    await setAppId(preferencesSchema.shape[name].parse(value));
    setPendingValue(null);
  }

  return (
    <SelectInput
      label={HANDOFF_KINDS[kind].label}
      options={[NO_APP_OPTION, ...appOptions]}
      value={pendingValue ?? appId ?? NO_APP_OPTION.value}
      onChange={selectApp}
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
