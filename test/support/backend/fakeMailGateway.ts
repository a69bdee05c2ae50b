import type { MailGateway, MailMessage } from '../../../backend/src/gateways/mailGateway';

interface FakeMailGateway extends MailGateway {
  /** Oldest first. */
  readonly sentMessages: MailMessage[];
  /** While true, every call rejects and nothing is recorded. */
  setFailing(isFailing: boolean): void;
}

export function createFakeMailGateway(): FakeMailGateway {
  const sentMessages: MailMessage[] = [];
  let isFailing = false;
  return {
    sentMessages,
    setFailing(value) {
      isFailing = value;
    },
    async send(message) {
      if (isFailing) throw new Error(`Injected SMTP failure for recipient ${message.to}`);
      sentMessages.push(message);
    },
  };
}
