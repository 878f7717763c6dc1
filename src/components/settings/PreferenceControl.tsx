import { usePreference } from '../../hooks/usePreference';
import type { Preferences } from '../../services/preferences/preferencesSchema';
import { AppText, Column, SegmentedControl, type SelectOption } from '../ui';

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
