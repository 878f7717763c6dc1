import type { LoginRequest } from '@swathline/domain';
import { postLogin } from '../api/authRoutes';
import type { AppServices } from '../services/createAppServices';

export async function signInMember(
  { publicApi, sessionManager }: AppServices,
  request: LoginRequest,
): Promise<void> {
  await sessionManager.beginSession(await postLogin(publicApi, request));
}
