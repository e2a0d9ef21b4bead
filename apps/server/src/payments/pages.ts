import { formatPrice } from '@focus/core/membership/prices';
import type { Price } from '@focus/core/membership/schema';
import type { Language } from '@focus/core/settings/settings';
import { paymentText } from './text';

// Nothing that a user wrote reaches these pages: only fixed text, numbers and UUIDs.

const STYLE = `
:root { color-scheme: light dark; --ground: #faf6ef; --card: #fff; --ink: #2d2823; --accent: #26735d; --note: #fdf0d2 }
@media (prefers-color-scheme: dark) { :root { --ground: #14171d; --card: #1f232b; --ink: #f3efe8; --accent: #5fcbad; --note: #3a3120 } }
body { margin: 0; padding: 16px; background: var(--ground); color: var(--ink); font: 16px/1.5 ui-rounded, system-ui, sans-serif }
main, form { display: grid; gap: 12px }
main { max-width: 380px; margin: 8vh auto; padding: 24px; border-radius: 24px; background: var(--card); text-align: center }
h1, p { margin: 0 }
h1 { font-size: 24px }
strong { font-size: 44px }
.note { padding: 12px 16px; border-radius: 16px; background: var(--note) }
button, a { padding: 14px 24px; border: 0; border-radius: 26px; background: var(--ground); color: inherit; font: inherit; font-weight: 700; text-decoration: none; cursor: pointer }
.main { background: var(--accent); color: var(--card) }`;

const page = (language: Language, title: string, content: string): string => `<!doctype html>
<html lang="${language}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><style>${STYLE}</style>
<main><h1>${title}</h1>${content}</main></html>`;

export const SANDBOX_OUTCOMES = ['paid', 'failed', 'cancelled'] as const;

export function sandboxPage(checkoutId: string, price: Price, language: Language): string {
  const t = paymentText[language];
  const buttons = SANDBOX_OUTCOMES.map(
    (outcome) =>
      `<button formaction="${checkoutId}/${outcome}" data-testid="sandbox-${outcome}"` +
      `${outcome === 'paid' ? ' class="main"' : ''}>${t[outcome]}</button>`,
  );
  return page(
    language,
    t.sandboxTitle,
    `<p class="note">${t.sandboxNote}</p><p>${t.product(price.days)}</p>
<strong>${formatPrice(price, language)}</strong><form method="post">${buttons.join('')}</form>`,
  );
}

/** A checkout can lead only to a web address, so a phone's buyer returns by way of this link. */
export function backToAppPage(orderId: string, language: Language): string {
  const t = paymentText[language];
  const link = `<a class="main" href="focustimerhabit://membership?order=${orderId}">${t.back}</a>`;
  return page(language, t.backTitle, `<p>${t.backNote}</p>${link}`);
}
