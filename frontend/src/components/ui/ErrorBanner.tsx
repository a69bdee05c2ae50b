import { Banner } from './Banner';

/** Why an action failed. Renders nothing without a message. */
export function ErrorBanner({ message }: { message: string | null | undefined }) {
  return message ? <Banner tone="danger" title={message} /> : null;
}
