import type { LoginRequest } from '@swathline/domain';
import { postSignIn } from '../api/authRoutes';
import type { AppServices } from '../services/createAppServices';

export async function signInMember(
  { publicApi, sessionManager }: AppServices,
  request: LoginRequest,
): Promise<void> {
  await sessionManager.beginSession(await postSignIn(publicApi, request));
}
