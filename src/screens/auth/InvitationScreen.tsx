import { AuthLayout } from '../../components/auth/AuthLayout';
import { SetPasswordForm } from '../../components/auth/SetPasswordForm';
import type { AuthScreenProps } from '../../navigation/useAppNavigation';
import { acceptInvitation } from '../../usecases/acceptInvitation';

export function InvitationScreen({
  navigation,
  route,
}: AuthScreenProps<'Invitation'>) {
  const token = route.params?.token;
  return (
    <AuthLayout
      title="Join your crew"
      subtitle="Choose a password. From now on you sign in with it and the address your office invited."
      onBack={navigation.goBack}
    >
      <SetPasswordForm
        key={token}
        token={token}
        linkLabel="Invitation link"
        submitLabel="Accept invitation"
        sendRequest={acceptInvitation}
      />
    </AuthLayout>
  );
}
