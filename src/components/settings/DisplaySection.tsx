import { TILE_LAYER_OPTIONS } from '../map/tileLayerOptions';
import { SectionCard } from '../ui';
import { PreferenceControl } from './PreferenceControl';

export function DisplaySection() {
  return (
    <SectionCard title="Display" layout="content">
      <PreferenceControl
        name="mapLayer"
        label="Default map layer"
        options={TILE_LAYER_OPTIONS}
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
