import type { SetPasswordRequest } from '@swathline/domain';
import { postAcceptInvite } from '../api/authRoutes';
import type { AppServices } from '../services/createAppServices';

export async function acceptInvitation(
  { publicApi, sessionManager }: AppServices,
  request: SetPasswordRequest,
): Promise<void> {
  await sessionManager.beginSession(await postAcceptInvite(publicApi, request));
}
