export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailGateway {
  send(message: MailMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpGateway(smtpUrl: string, from: string): MailGateway {
  return {
    async send(message) {
      // Imported here so that the other functions start without it.
      const { createTransport } = await import('nodemailer');
      await createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      }).sendMail({ from, ...message });
    },
  };
}
