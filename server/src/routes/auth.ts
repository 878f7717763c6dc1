import {
  acknowledgementSchema,
  identitySchema,
  loginRequestSchema,
  passwordResetRequestSchema,
  sessionResponseSchema,
  setPasswordRequestSchema,
} from '@swathline/domain';
import { redeemAuthLink, requestPasswordReset, signIn } from '../services/auth';
import { getIdentity, signOut } from '../services/sessions';
import { ACKNOWLEDGEMENT } from './schemas';
import type { RoutePlugin } from './types';

const LINK_ROUTES = [
  ['/auth/accept-invite', 'invitation', 'Accept an invitation and sign in'],
  ['/auth/reset-password', 'passwordReset', 'Set a new password and sign in'],
] as const;

export const authRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in',
        body: loginRequestSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    request => signIn(context, request.body, request.ip),
  );

  for (const [path, kind, summary] of LINK_ROUTES) {
    app.post(
      path,
      {
        config: { access: 'public' },
        schema: {
          summary,
          body: setPasswordRequestSchema,
          response: { 200: sessionResponseSchema },
        },
      },
      request => redeemAuthLink(context, kind, request.body),
    );
  }

  app.post(
    '/auth/request-reset',
    {
      config: { access: 'public' },
      schema: {
        summary: 'E-mail a password reset link',
        body: passwordResetRequestSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    async request => {
      await requestPasswordReset(context, request.body.email);
      return ACKNOWLEDGEMENT;
    },
  );

  app.register(async logoutScope => {
    // HTTP clients label an empty POST with various content types, which the default parsers refuse.
    logoutScope.removeAllContentTypeParsers();
    logoutScope.addContentTypeParser('*', async () => undefined);
    logoutScope.post(
      '/auth/logout',
      {
        schema: {
          summary: 'End this session and remove the shared position',
          response: { 200: acknowledgementSchema },
        },
      },
      async request => {
        await signOut(context, request.session);
        return ACKNOWLEDGEMENT;
      },
    );
  });

  app.get(
    '/me',
    {
      schema: {
        summary: 'Get the signed-in member and their operation',
        response: { 200: identitySchema },
      },
    },
    request => getIdentity(context.database, request.session),
  );
};
