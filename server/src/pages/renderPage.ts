import { createHash } from 'node:crypto';
import { escape as escapeHtml } from 'es-toolkit';

const STYLESHEET = `
:root { color-scheme: light dark; --primary: #1D4ED8; --on-primary: #FFFFFF; --page: #F8FAFC; --card: #FFFFFF; --inset: #F1F5F9; --text: #0F172A; --muted: #526077; --border: #E2E8F0; --danger: #B91C1C; }
@media (prefers-color-scheme: dark) {
  :root { --primary: #7AB0FF; --on-primary: #0F141D; --page: #0F141D; --card: #171E2A; --inset: #263041; --text: #E8EDF4; --muted: #9AA8BC; --border: #334155; --danger: #FB8A8A; }
}
* { box-sizing: border-box; }
body { max-width: 28rem; margin: 0 auto; padding: clamp(24px, 6vh, 64px) 16px; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
header { display: flex; align-items: center; gap: 12px; margin-bottom: 24px; font-size: 1.25rem; font-weight: 700; }
main { padding: 24px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
h1 { margin: 0 0 8px; font-size: 1.5rem; line-height: 1.25; }
h2 { margin: 24px 0 0; padding-top: 24px; border-top: 1px solid var(--border); font-size: 1rem; }
p { margin: 0; color: var(--muted); }
label { display: block; margin: 16px 0 4px; font-size: 0.875rem; font-weight: 600; }
input { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--muted); border-radius: 8px; background: none; color: inherit; font: inherit; }
input[readonly] { border-color: transparent; background: var(--inset); text-overflow: ellipsis; }
input + p { margin-top: 4px; font-size: 0.875rem; }
input[aria-invalid="true"] { border: 2px solid var(--danger); }
input[aria-invalid="true"] + p { color: var(--danger); }
.button { display: grid; place-items: center; width: 100%; min-height: 52px; margin-top: 24px; padding: 8px 16px; border: 1px solid var(--primary); border-radius: 12px; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; }
button.button { background: none; color: var(--primary); }
.button:active { opacity: 0.75; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
`;

const LOGO = `<svg width="40" height="40" viewBox="0 0 84 84" aria-hidden="true"><circle cx="42" cy="42" r="42" fill="#1D4ED8"/><path d="M23 62V30a9 9 0 0 1 18 0v24a9 9 0 0 0 18 0V29" fill="none" stroke="#FFFFFF" stroke-width="5" stroke-linecap="round"/><path d="M59 15l8.5 15h-17z" fill="#FACC15"/></svg>`;

/** The Content-Security-Policy source that allows the inline stylesheet. */
export const STYLESHEET_HASH_SOURCE = `'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`;

/** Escapes `title` and `summary`; `bodyHtml` must already be escaped. */
export function renderPage(
  title: string,
  summary: string,
  bodyHtml: string,
): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>${escapeHtml(title)} · Swathline</title>
<style>${STYLESHEET}</style>
</head>
<body>
<header>${LOGO}Swathline</header>
<main>
<h1>${escapeHtml(title)}</h1>
<p>${escapeHtml(summary)}</p>
${bodyHtml}
</main>
</body>
</html>`;
}
