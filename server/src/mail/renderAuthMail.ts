import { formatCount, ROLE_LABELS, type Identity } from '@swathline/domain';
import { escape as escapeHtml } from 'es-toolkit';
import type { AuthLinkKind } from '../database/tables';
import { AUTH_LINK_LIFETIME_HOURS } from '../services/authLinks';

function getWording(kind: AuthLinkKind, { member, operation }: Identity) {
  const lifetimeHours = AUTH_LINK_LIFETIME_HOURS[kind];
  return kind === 'invitation'
    ? {
        subject: `${operation.name} invited you to Swathline`,
        introduction: `${operation.name} invited you to Swathline as a ${ROLE_LABELS[member.role].toLowerCase()}. Open this link on your phone or tablet and choose a password.`,
        action: 'Accept invitation',
        footnote: `The link works once and expires in ${formatCount(lifetimeHours / 24, 'day')}.`,
      }
    : {
        subject: 'Reset your Swathline password',
        introduction: `Open this link to choose a new password for ${operation.name}. Work saved on your devices stays there.`,
        action: 'Choose a new password',
        footnote: `The link works once and expires in ${formatCount(lifetimeHours, 'hour')}. If you did not ask for it, ignore this message.`,
      };
}

export function renderAuthMail(
  kind: AuthLinkKind,
  identity: Identity,
  link: string,
) {
  const { subject, introduction, action, footnote } = getWording(
    kind,
    identity,
  );
  const greeting = `Hello ${identity.member.name},`;
  return {
    to: identity.email,
    subject,
    text: [greeting, introduction, link, footnote].join('\n\n'),
    html: `<div style="max-width:480px;margin:0 auto;padding:24px;background:#FFFFFF;color:#0F172A;font:16px/1.5 system-ui,Arial,sans-serif">
<p style="font-size:20px;font-weight:700;color:#1D4ED8">Swathline</p>
<p>${escapeHtml(greeting)}</p>
<p>${escapeHtml(introduction)}</p>
<p style="margin:24px 0"><a href="${escapeHtml(link)}" style="display:inline-block;padding:14px 24px;border-radius:12px;background:#1D4ED8;color:#FFFFFF;font-weight:600;text-decoration:none">${action}</a></p>
<p style="font-size:14px;color:#526077;word-break:break-all">Or paste this link into the app:<br>${escapeHtml(link)}</p>
<p style="font-size:14px;color:#526077">${footnote}</p>
</div>`,
  };
}
