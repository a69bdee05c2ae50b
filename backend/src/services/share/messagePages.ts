import { emergencyButton } from './emergencyButton';
import { html } from './html';
import { type IconName, renderIcon } from './icons';
import { renderDocument } from './renderDocument';

function renderMessagePage(iconName: IconName, title: string, message: string): string {
  return renderDocument({
    title,
    main: html`
      <section class="card stack message">
        <div class="message-icon primary">${renderIcon(iconName)}</div>
        <h1>${title}</h1>
        <p class="secondary">${message}</p>
      </section>
      ${emergencyButton}
    `,
  });
}

export const renderNotFoundPage = (): string =>
  renderMessagePage(
    'link',
    'This link doesn’t work',
    'It may be incomplete, or the rider may have replaced it. Ask them to share the trip again.',
  );

export const renderExpiredPage = (): string =>
  renderMessagePage(
    'clock',
    'This link has expired',
    'The trip ended more than an hour ago, so its details are no longer shared.',
  );

export const renderUnavailablePage = (): string =>
  renderMessagePage(
    'broadcast',
    'We can’t load this trip',
    'Something went wrong on our side. Reload this page in a moment.',
  );
