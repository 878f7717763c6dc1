import { usePreference } from '../../hooks/usePreference';
import type { Preferences } from '../../services/preferences/preferencesSchema';
import {
  AppText,
  Column,
  SectionCard,
  SegmentedControl,
  type SelectOption,
} from '../ui';

export function DisplaySection() {
  return (
    <SectionCard title="Display" layout="content">
      <PreferenceControl
        name="mapLayer"
        label="Default map layer"
        options={[
          { value: 'satellite', label: 'Satellite' },
          { value: 'sectional', label: 'Sectional' },
        ]}
      />
      <PreferenceControl
        name="amountUnit"
        label="Units shown first"
        options={[
          { value: 'gal', label: 'Gallons' },
          { value: 'lb', label: 'Pounds' },
        ]}
      />
      <PreferenceControl
        name="theme"
        label="Theme"
        options={[
          { value: 'system', label: 'System' },
          { value: 'light', label: 'Light' },
          { value: 'dark', label: 'Dark' },
        ]}
      />
    </SectionCard>
  );
}

export function PreferenceControl<
  Name extends 'mapLayer' | 'amountUnit' | 'theme' | 'coordinateFormat',
>({
  name,
  ...controlProps
}: {
  name: Name;
  label: string;
  options: readonly SelectOption<Preferences[Name]>[];
}) {
  const [value, setValue] = usePreference(name);
  return (
    <Column gap="xs">
      <AppText variant="detail" color="secondary">
        {controlProps.label}
      </AppText>
      <SegmentedControl {...controlProps} value={value} onChange={setValue} />
    </Column>
  );
}
