import {
  APP_LINK_PREFIX,
  AUTH_LINK_PATHS,
  newPasswordSchema,
  type Identity,
  type RefusalError,
} from '@swathline/domain';
import { escape as escapeHtml } from 'es-toolkit';
import type { AuthLinkKind } from '../database/tables';
import { renderPage } from './renderPage';

function renderAppLink(label: string, path = ''): string {
  return `<a class="button" href="${escapeHtml(APP_LINK_PREFIX + path)}">${label}</a>`;
}

export function renderPasswordPage(
  kind: AuthLinkKind,
  token: string,
  { email, member, operation }: Identity,
  passwordError?: string,
): string {
  const hint = `Use at least ${newPasswordSchema.minLength} characters.`;
  const isInvitation = kind === 'invitation';
  return renderPage(
    isInvitation ? `Join ${operation.name}` : 'Reset your password',
    isInvitation
      ? `Welcome, ${member.name}. Open the app to choose a password and see your jobs.`
      : 'A new password signs you out of your other devices. Work saved on them stays there.',
    `${renderAppLink('Open in the app', `${AUTH_LINK_PATHS[kind]}/${token}`)}
<h2>No app on this device?</h2>
<p>Choose your password here, then sign in on your phone or tablet.</p>
<form method="post" novalidate>
<label for="email">E-mail</label>
<input id="email" type="email" autocomplete="username" value="${escapeHtml(email)}" readonly>
<label for="password">New password</label>
<input id="password" name="password" type="password" autocomplete="new-password" required aria-describedby="password-message" aria-invalid="${passwordError !== undefined}"${passwordError ? ' autofocus' : ''}>
<p id="password-message">${escapeHtml(passwordError ? `Not saved. ${passwordError}` : hint)}</p>
<button class="button">Save password</button>
</form>`,
  );
}

export function renderPasswordSavedPage(email: string): string {
  return renderPage(
    'Password saved',
    `Sign in to Swathline on your phone or tablet as ${email}.`,
    renderAppLink('Open the app'),
  );
}

export function renderErrorPage({ code, message }: RefusalError): string {
  return code === 'link_expired'
    ? renderPage(
        'This link no longer works',
        'It has expired or was already used. If you chose a password, sign in with it. Otherwise reset your password from the sign-in screen, and a new link will be sent.',
        renderAppLink('Open the app'),
      )
    : renderPage('That did not work', message, '');
}
