import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import { AUTH_LINK_PATHS, newPasswordSchema } from '@swathline/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { AuthLinkKind } from '../database/tables';
import { toRefusal } from '../http/toRefusal';
import {
  renderErrorPage,
  renderPasswordPage,
  renderPasswordSavedPage,
} from '../pages/authLinkPages';
import { STYLESHEET_HASH_SOURCE } from '../pages/renderPage';
import { setPasswordByLink } from '../services/auth';
import { getAuthLinkAccount } from '../services/authLinks';
import { getIdentity } from '../services/sessions';
import type { RoutePlugin } from './types';

const config = { access: 'public' } as const;
const schema = { hide: true, params: z.object({ token: z.string() }) };

function sendPage(reply: FastifyReply, statusCode: number, html: string) {
  return reply.code(statusCode).type('text/html; charset=utf-8').send(html);
}

/** The pages that e-mailed links open. Only POST consumes a token, because mail scanners send GET. */
export const authLinkPageRoutes: RoutePlugin = async (app, { context }) => {
  const { database } = context;
  await app.register(formBody);
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: [STYLESHEET_HASH_SOURCE],
        imgSrc: ['data:'],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
  app.setErrorHandler((error: Error, request, reply) => {
    const refusal = toRefusal(error, request);
    return sendPage(reply, refusal.httpStatus, renderErrorPage(refusal));
  });

  async function renderForm(kind: AuthLinkKind, token: string, error?: string) {
    const account = await getAuthLinkAccount(database, kind, token);
    const identity = await getIdentity(database, account);
    return renderPasswordPage(kind, token, identity, error);
  }

  for (const kind of ['invitation', 'passwordReset'] as const) {
    const path = `/${AUTH_LINK_PATHS[kind]}/:token`;

    app.get(path, { config, schema }, async ({ params: { token } }, reply) =>
      sendPage(reply, 200, await renderForm(kind, token)),
    );

    app.post(
      path,
      {
        config,
        schema: { ...schema, body: z.object({ password: z.string() }) },
      },
      async ({ params: { token }, body: { password } }, reply) => {
        const issue = newPasswordSchema.safeParse(password).error?.issues[0];
        if (issue) {
          const html = await renderForm(kind, token, issue.message);
          return sendPage(reply, 400, html);
        }
        const { email } = await setPasswordByLink(context, kind, {
          token,
          password,
        });
        return sendPage(reply, 200, renderPasswordSavedPage(email));
      },
    );
  }
};
