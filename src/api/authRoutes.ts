import {
  acknowledgementSchema,
  sessionResponseSchema,
  type LoginRequest,
  type SessionResponse,
  type SetPasswordRequest,
} from '@swathline/domain';
import type { HttpClient } from './types';

function requestSession(
  api: HttpClient,
  route: string,
  body: object,
): Promise<SessionResponse> {
  return api.requestJson({
    method: 'POST',
    route,
    body,
    responseSchema: sessionResponseSchema,
  });
}

export function postSignIn(api: HttpClient, body: LoginRequest) {
  return requestSession(api, '/auth/login', body);
}

export function postAcceptInvite(api: HttpClient, body: SetPasswordRequest) {
  return requestSession(api, '/auth/accept-invite', body);
}

export function postResetPassword(api: HttpClient, body: SetPasswordRequest) {
  return requestSession(api, '/auth/reset-password', body);
}

export async function postRequestReset(
  api: HttpClient,
  email: string,
): Promise<void> {
  await api.requestJson({
    method: 'POST',
    route: '/auth/request-reset',
    body: { email },
    responseSchema: acknowledgementSchema,
  });
}

export async function postSignOut(
  api: HttpClient,
  signal?: AbortSignal,
): Promise<void> {
  await api.requestJson({
    method: 'POST',
    route: '/auth/logout',
    responseSchema: acknowledgementSchema,
    signal,
  });
}
