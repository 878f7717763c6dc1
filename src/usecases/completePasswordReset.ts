import type { SetPasswordRequest } from '@swathline/domain';
import { postResetPassword } from '../api/authRoutes';
import type { AppServices } from '../services/createAppServices';

export async function completePasswordReset(
  { publicApi, sessionManager }: AppServices,
  request: SetPasswordRequest,
): Promise<void> {
  await sessionManager.beginSession(
    await postResetPassword(publicApi, request),
  );
}
