import { useCurrentMember } from '../../context/SessionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../ui';

/** Shown to a pilot or applicator whose profile lacks the swath width, without which a recording draws no swaths. */
export function ProfileSetupButton() {
  const { role, swathWidthFt } = useCurrentMember();
  const navigation = useAppNavigation();
  if (swathWidthFt || (role !== 'pilot' && role !== 'applicator')) {
    return null;
  }
  return (
    <Button
      variant="text"
      icon="account-edit-outline"
      label="Finish setting up my profile"
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
