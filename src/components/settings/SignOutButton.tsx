import { useSessionUseCase, useUseCase } from '../../hooks/useUseCase';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  listSignOutBlockers,
  signOutMember,
} from '../../usecases/signOutMember';
import { Button, useConfirm } from '../ui';

export function SignOutButton() {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const listBlockers = useUseCase(listSignOutBlockers);
  const signOut = useSessionUseCase(signOutMember);

  async function explainBlockers(blockers: string[]) {
    const shouldOpenSync = await confirm({
      icon: 'cloud-upload-outline',
      title: 'You cannot sign out yet',
      message: blockers.join('\n\n'),
      confirmLabel: 'View sync',
      cancelLabel: 'Close',
    });
    if (shouldOpenSync) {
      navigation.navigate('SyncStatus');
    }
  }

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message:
        'The office has all your work. You will need signal to sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut.run();
    }
  }

  async function requestSignOut() {
    const outcome = await listBlockers.run();
    if (outcome.isSuccess) {
      await (outcome.result.length > 0
        ? explainBlockers(outcome.result)
        : confirmSignOut());
    }
  }

  return (
    <Button
      variant="outlined"
      tone="danger"
      size="large"
      icon="logout"
      label="Sign out"
      isLoading={signOut.isPending}
      onPress={requestSignOut}
    />
  );
}
