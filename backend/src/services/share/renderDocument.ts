import { createHash } from 'node:crypto';

import type { StatusBadge } from './describeTrip';
import { html, Markup } from './html';
import { renderIcon } from './icons';
import { logoSvg } from './logo';
import { refreshScript } from './refreshScript';
import { stylesheet } from './stylesheet';

const getHashSource = (source: string): string =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

/** The token in the address is a secret, so nothing may cache, index, embed or refer to the page. */
export const pageHeaders = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src ${getHashSource(stylesheet)}`,
    `script-src ${getHashSource(refreshScript)}`,
    "connect-src 'self'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Content-Type': 'text/html; charset=utf-8',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

// Outside the `html` tag, where the formatter could add whitespace that changes the hashes.
const styleElement = new Markup(`<style>${stylesheet}</style>`);
const scriptElement = new Markup(`<script type="module">${refreshScript}</script>`);

const refreshControls = html`
  <aside aria-label="Connection" aria-live="polite" class="strip warning offline-strip">
    You're offline. This may be out of date.
  </aside>
  <noscript><p class="strip primary">Reload this page to see the latest.</p></noscript>
  ${scriptElement}
`;

interface PageContent {
  title: string;
  main: Markup;
  badge?: StatusBadge;
  footer?: Markup;
  /** Whether the browser fetches the page again while it is visible. */
  isRefreshable?: boolean;
}

const renderBadge = ({ label, tone }: StatusBadge): Markup =>
  html`<p class="badge ${tone}">${tone === 'live' && renderIcon('broadcast')}${label}</p>`;

export function renderDocument(content: PageContent): string {
  const { title, main, badge, footer, isRefreshable = false } = content;
  return html`<!doctype html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title} · Farelane</title>
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(logoSvg)}" />
        ${styleElement}
      </head>
      <body>
        ${isRefreshable && refreshControls}
        <div id="page" class="${isRefreshable && 'refreshable'}">
          <header>
            <p class="brand"><span aria-hidden="true">${new Markup(logoSvg)}</span>Farelane</p>
            <div role="status">${badge ? renderBadge(badge) : null}</div>
          </header>
          <main>${main}</main>
          ${footer ? html`<footer class="detail">${footer}</footer>` : null}
        </div>
      </body>
    </html>`.source;
}
