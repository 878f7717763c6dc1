import { AboutSection } from '../../components/settings/AboutSection';
import { GpsSection } from '../../components/settings/GpsSection';
import { PermissionsSection } from '../../components/settings/PermissionsSection';
import { StorageSection } from '../../components/settings/StorageSection';
import { Screen } from '../../components/ui';

export function DeviceStatusScreen() {
  return (
    <Screen title="Device status" subtitle="Check it before you head out">
      <PermissionsSection />
      <GpsSection />
      <StorageSection />
      <AboutSection />
    </Screen>
  );
}
