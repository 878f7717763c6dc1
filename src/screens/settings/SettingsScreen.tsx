import { useState, type ReactNode } from 'react';
import { ProductsSection } from '../../components/products/ProductsSection';
import { HandOffSection } from '../../components/handoff/HandOffSection';
import { PositionSharingSwitch } from '../../components/positions/PositionSharingSwitch';
import { DeviceSection } from '../../components/settings/DeviceSection';
import { DisplaySection } from '../../components/settings/DisplaySection';
import { ProfileSection } from '../../components/settings/ProfileSection';
import {
  SettingsPaneContext,
  type SettingsRoute,
} from '../../components/settings/SettingsLinkRow';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { Screen, TwoPaneLayout } from '../../components/ui';
import { useOperation } from '../../context/SessionContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { OfflineAreasScreen } from '../offlineMaps/OfflineAreasScreen';
import { DeviceStatusScreen } from './DeviceStatusScreen';
import { MemberProfileScreen } from './MemberProfileScreen';
import { SyncStatusScreen } from './SyncStatusScreen';

/** The pages that a tablet shows beside the list. Any other route is pushed. */
const PANE_PAGES: Partial<Record<SettingsRoute, ReactNode>> = {
  DeviceStatus: <DeviceStatusScreen />,
  OfflineAreas: <OfflineAreasScreen />,
  Profile: <MemberProfileScreen />,
  SyncStatus: <SyncStatusScreen />,
};

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const [selectedRoute, selectRoute] = useState<SettingsRoute>('SyncStatus');
  const openRoute = (route: SettingsRoute) =>
    route in PANE_PAGES ? selectRoute(route) : navigation.navigate(route);

  return (
    <SettingsPaneContext value={isTablet ? { selectedRoute, openRoute } : null}>
      <TwoPaneLayout
        primary={<SettingsList />}
        secondary={PANE_PAGES[selectedRoute]}
      />
    </SettingsPaneContext>
  );
}

function SettingsList() {
  return (
    <Screen title="Settings" subtitle={useOperation().name}>
      <ProfileSection />
      <ProductsSection />
      <DeviceSection />
      <PositionSharingSwitch title="Position sharing" />
      <DisplaySection />
      <HandOffSection />
      <SignOutButton />
    </Screen>
  );
}
