import { passwordResetRequestSchema } from '@swathline/domain';
import { useState } from 'react';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailInput } from '../../components/auth/EmailInput';
import { Button, NoticeBanner } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSessionUseCase } from '../../hooks/useUseCase';
import type { AuthScreenProps } from '../../navigation/useAppNavigation';
import { requestPasswordReset } from '../../usecases/requestPasswordReset';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>) {
  const [recipient, setRecipient] = useState<string>();
  const { control, handleSubmit } = useSchemaForm(passwordResetRequestSchema, {
    email: route.params?.email ?? '',
  });
  const requestReset = useSessionUseCase(requestPasswordReset, {
    errorDisplay: 'inline',
  });
  const submitForm = handleSubmit(async ({ email }) => {
    const { isSuccess } = await requestReset.run(email);
    setRecipient(isSuccess ? email : undefined);
  });

  return (
    <AuthLayout
      title="Reset your password"
      subtitle="We will e-mail you a link to choose a new one."
      onBack={navigation.goBack}
    >
      <EmailInput
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      {requestReset.errorMessage ? (
        <NoticeBanner tone="danger" message={requestReset.errorMessage} />
      ) : null}
      {recipient ? (
        <NoticeBanner
          tone="success"
          title="Check your e-mail"
          message={`If ${recipient} has an account, a link is on its way. Open it on this device.`}
        />
      ) : null}
      <Button
        size="large"
        variant={recipient ? 'outlined' : 'filled'}
        label={recipient ? 'Send again' : 'Send reset link'}
        isLoading={requestReset.isPending}
        onPress={submitForm}
      />
      <Button
        variant="text"
        label="I have a reset link"
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </AuthLayout>
  );
}
