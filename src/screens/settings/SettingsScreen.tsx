import { DisplaySection } from '../../components/settings/DisplaySection';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { Screen } from '../../components/ui';
import { useOperation } from '../../context/SessionContext';

export function SettingsScreen() {
  return (
    <Screen title="Settings" subtitle={useOperation().name}>
      <DisplaySection />
      <SignOutButton />
    </Screen>
  );
}
