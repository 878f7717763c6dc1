import type { SetPasswordRequest } from '@swathline/domain';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSessionUseCase } from '../../hooks/useUseCase';
import type { AppServices } from '../../services/createAppServices';
import { Button, FormPasswordInput, FormTextInput, NoticeBanner } from '../ui';
import { setPasswordFormSchema } from './setPasswordFormSchema';

interface SetPasswordFormProps {
  /** From an opened link. Without it the form asks for the link. */
  token: string | undefined;
  linkLabel: string;
  submitLabel: string;
  sendRequest(
    services: AppServices,
    request: SetPasswordRequest,
  ): Promise<void>;
}

export function SetPasswordForm({
  token,
  linkLabel,
  submitLabel,
  sendRequest,
}: SetPasswordFormProps) {
  const { control, handleSubmit, setFocus } = useSchemaForm(
    setPasswordFormSchema,
    { token: token ?? '', password: '' },
  );
  const setPassword = useSessionUseCase(sendRequest, {
    errorDisplay: 'inline',
  });
  const submitForm = handleSubmit(request => setPassword.run(request));

  return (
    <>
      {token === undefined && (
        <FormTextInput
          control={control}
          name="token"
          label={linkLabel}
          hint="Copy the link from the e-mail and paste it here."
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <FormPasswordInput
        control={control}
        name="password"
        label="New password"
        hint="At least 10 characters."
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      {setPassword.errorMessage ? (
        <NoticeBanner tone="danger" message={setPassword.errorMessage} />
      ) : null}
      <Button
        size="large"
        label={submitLabel}
        isLoading={setPassword.isPending}
        onPress={submitForm}
      />
    </>
  );
}
