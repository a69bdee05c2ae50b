import { TEST_CARDS } from '../../test/fakes/testCards';
import { TEST_LOGINS } from '../testLogins';

export interface InboxMessage {
  to: string;
  text: string;
}

const VISIBLE_MESSAGE_COUNT = 20;

const STYLES = `
  :root { color-scheme: light dark; font: 15px/1.45 system-ui, sans-serif;
    --surface: light-dark(#fff, #1b1f24); --muted: light-dark(#566070, #a3adbb);
    --line: light-dark(#e2e6ec, #2e343c); background: light-dark(#f4f6f9, #101317); }
  body { max-width: 920px; margin: 0 auto; padding: 24px 16px; }
  h1 { margin: 0; font-size: 24px; }
  h2 { margin: 24px 0 8px; font-size: 15px; }
  p { margin: 0; color: var(--muted); }
  main { display: grid; grid-template-columns: repeat(auto-fit, minmax(280px, 1fr)); gap: 0 24px; }
  ul { margin: 0; padding: 0; list-style: none; background: var(--surface);
    border: 1px solid var(--line); border-radius: 12px; }
  li { padding: 10px 16px; overflow-wrap: anywhere; }
  li + li { border-top: 1px solid var(--line); }
  code { font: 600 15px ui-monospace, monospace; user-select: all; }
  .sign-in-code { display: block; font-size: 28px; letter-spacing: 3px; }`;

// Replaces the list only when it has changed, so that a selected code stays selected.
const REFRESH_SCRIPT = `
  setInterval(async () => {
    const response = await fetch('/').catch(() => null);
    if (!response) return;
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    const current = document.getElementById('messages');
    const latest = page.getElementById('messages');
    if (!current.isEqualNode(latest)) current.replaceWith(latest);
  }, 1000);`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function findSignInCode(text: string): string | undefined {
  return /\b\d{6}\b/.exec(text)?.[0];
}

function renderMessage({ to, text }: InboxMessage): string {
  const code = findSignInCode(text);
  const codeHtml = code ? `<code class="sign-in-code">${code}</code>` : '';
  return `<li><strong>${escapeHtml(to)}</strong>${codeHtml}<p>${escapeHtml(text)}</p></li>`;
}

function renderEntry(value: string, description: string): string {
  return `<li><code>${value}</code><p>${description}</p></li>`;
}

export function renderInboxPage(messages: InboxMessage[]): string {
  const messageItems = messages.slice(0, VISIBLE_MESSAGE_COUNT).map(renderMessage).join('');
  const emptyItem = '<li><p>No codes yet. Ask for one in the app, and it appears here.</p></li>';
  const loginItems = Object.values(TEST_LOGINS).map((login) =>
    renderEntry(login.email, login.description),
  );
  const cardItems = Object.values(TEST_CARDS).map((card) =>
    renderEntry(card.number, card.description),
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Farelane inbox</title>
<style>${STYLES}</style>
<h1>Farelane inbox</h1>
<p>Every e-mail and text message of the development backend arrives here.</p>
<main>
  <section><h2>Sign-in codes</h2><ul id="messages">${messageItems || emptyItem}</ul></section>
  <section>
    <h2>Test logins</h2><ul>${loginItems.join('')}</ul>
    <h2>Test cards, with any future expiry date and security code</h2><ul>${cardItems.join('')}</ul>
  </section>
</main>
<script>${REFRESH_SCRIPT}</script>
</html>`;
}
