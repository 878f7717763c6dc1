import { useEffect, useEffectEvent } from 'react';
import { useConfirm } from '../components/ui';
import { useMemberServices } from '../context/SessionContext';
import { useSessionUseCase } from '../hooks/useUseCase';
import { signOutMember } from '../usecases/signOutMember';
import type { AppLink } from './parseAppLink';
import { useAppNavigation } from './useAppNavigation';
import type { PendingLink } from './usePendingLink';

/** An invitation or reset link stays pending through the sign-out, so that the signed-out navigator opens it. */
export function MemberLinkRouter({ link, clearLink }: PendingLink) {
  const navigation = useAppNavigation();
  const { email } = useMemberServices();
  const confirm = useConfirm();
  const signOut = useSessionUseCase(signOutMember);

  const openLink = useEffectEvent(async (openedLink: AppLink) => {
    if (openedLink.screen === 'JobDetail') {
      clearLink();
      navigation.navigate('JobDetail', { jobId: openedLink.jobId });
      return;
    }
    const isConfirmed = await confirm({
      title:
        openedLink.screen === 'Invitation'
          ? 'Open this invitation?'
          : 'Reset the password?',
      message: `You are signed in as ${email}. Sign out to use this link.`,
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay signed in',
    });
    if (!isConfirmed || !(await signOut.run()).isSuccess) {
      clearLink();
    }
  });

  useEffect(() => {
    if (link) {
      void openLink(link);
    }
  }, [link]);
  return null;
}
