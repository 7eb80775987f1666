import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail: (message: MailMessage) => Promise<void>;
}

/** The SMTP server's reply can quote the recipient's address, so only its codes are kept. */
function throwSendError(error: unknown): never {
  const { code = 'none', responseCode = 'none' } = error as {
    code?: string;
    responseCode?: number;
  };
  throw new Error(`Sending to SMTP_URL failed with code ${code} and responseCode ${responseCode}`);
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from }).catch(throwSendError);
    },
  };
}
