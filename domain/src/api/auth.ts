import { z } from 'zod';
import { memberSchema, operationSchema, timestampSchema } from '../model';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long.')
  .check(z.email('Enter an e-mail address, like name@example.com.'));

const MAX_PASSWORD_LENGTH = 256;
export const newPasswordSchema = z
  .string()
  .min(10, 'Use at least 10 characters.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

/** POST /auth/login */
export const loginRequestSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(1, 'Enter your password.')
    .max(MAX_PASSWORD_LENGTH, 'That password is too long.'),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

/** POST /auth/accept-invite and POST /auth/reset-password */
export const setPasswordRequestSchema = z.object({
  token: z.string().min(1).max(200),
  password: newPasswordSchema,
});
export type SetPasswordRequest = z.infer<typeof setPasswordRequestSchema>;

/** POST /auth/request-reset */
export const passwordResetRequestSchema = z.object({ email: emailSchema });

/** The body of a route with no result. A captive portal's 200 does not match it. */
export const acknowledgementSchema = z.object({ ok: z.literal(true) });

/** GET /me */
export const identitySchema = z.object({
  email: z.string(),
  member: memberSchema,
  operation: operationSchema,
  serverTime: timestampSchema,
});
export type Identity = z.infer<typeof identitySchema>;

/** The response of login, accept-invite and reset-password. */
export const sessionResponseSchema = identitySchema.extend({
  token: z.string(),
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

export const APP_LINK_PREFIX = 'swathline://';

/** An e-mailed link is `PUBLIC_URL/<path>/<token>`; its page opens `swathline://<path>/<token>`. */
export const AUTH_LINK_PATHS = {
  invitation: 'invite',
  passwordReset: 'reset',
} as const;
