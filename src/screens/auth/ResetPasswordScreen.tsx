import { AuthLayout } from '../../components/auth/AuthLayout';
import { SetPasswordForm } from '../../components/auth/SetPasswordForm';
import type { AuthScreenProps } from '../../navigation/useAppNavigation';
import { completePasswordReset } from '../../usecases/completePasswordReset';

export function ResetPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ResetPassword'>) {
  const token = route.params?.token;
  return (
    <AuthLayout
      title="Choose a new password"
      subtitle="Your other devices will ask for it. Work saved on them is kept."
      onBack={navigation.goBack}
    >
      <SetPasswordForm
        key={token}
        token={token}
        linkLabel="Reset link"
        submitLabel="Save and sign in"
        sendRequest={completePasswordReset}
      />
    </AuthLayout>
  );
}
