import { postRequestReset } from '../api/authRoutes';
import type { AppServices } from '../services/createAppServices';

export function requestPasswordReset(
  { publicApi }: AppServices,
  email: string,
): Promise<void> {
  return postRequestReset(publicApi, email);
}
