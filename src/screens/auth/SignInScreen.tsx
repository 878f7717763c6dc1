import { ERROR_CATALOGUE, loginRequestSchema } from '@swathline/domain';
import { StyleSheet } from 'react-native';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailInput } from '../../components/auth/EmailInput';
import {
  Button,
  FormPasswordInput,
  NoticeBanner,
  Row,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSessionUseCase } from '../../hooks/useUseCase';
import type { AuthScreenProps } from '../../navigation/useAppNavigation';
import type { SignedOutReason } from '../../services/session/SessionManager';
import { SPACING } from '../../theme';
import { signInMember } from '../../usecases/signInMember';

const SIGNED_OUT_MESSAGES: Partial<Record<SignedOutReason, string>> = {
  sessionExpired: ERROR_CATALOGUE.session_invalid[1],
  sessionExpiredWhileRecording:
    'Your track is still being recorded. Sign in again when you can; your work is kept.',
  memberRemoved: ERROR_CATALOGUE.member_removed[1],
  storageFailed:
    'Your saved work could not be opened. Nothing was deleted. Free up some storage and restart the app, or sign in again.',
};

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const session = useSession();
  const endedSession = session.status === 'signedOut' ? session : undefined;
  const notice = endedSession && SIGNED_OUT_MESSAGES[endedSession.reason];
  const { control, handleSubmit, setFocus, getValues } = useSchemaForm(
    loginRequestSchema,
    { email: endedSession?.email ?? '', password: '' },
  );
  const signIn = useSessionUseCase(signInMember, { errorDisplay: 'inline' });
  const submitForm = handleSubmit(request => signIn.run(request));

  return (
    <AuthLayout
      title="Swathline"
      subtitle="Jobs, loads and records, with or without signal"
    >
      {notice && !signIn.errorMessage ? (
        <NoticeBanner tone="warning" message={notice} />
      ) : null}
      <EmailInput
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordInput
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      {signIn.errorMessage ? (
        <NoticeBanner tone="danger" message={signIn.errorMessage} />
      ) : null}
      <Button
        size="large"
        label="Sign in"
        isLoading={signIn.isPending}
        onPress={submitForm}
      />
      <Row canWrap gap="none" justify="space-between" style={styles.links}>
        <Button
          variant="text"
          label="I have an invitation"
          onPress={() => navigation.navigate('Invitation')}
        />
        <Button
          variant="text"
          label="Forgot password?"
          onPress={() =>
            navigation.navigate('ForgotPassword', { email: getValues('email') })
          }
        />
      </Row>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ links: { margin: -SPACING.sm } });
