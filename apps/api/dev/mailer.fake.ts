import type { Mailer, MailMessage } from '../src/modules/auth/mailer';

export interface FakeMailer extends Mailer {
  /** Returns the code in the latest mail, optionally the latest to `email`. */
  getLatestCode: (email?: string) => string | null;
}

export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const messages: MailMessage[] = [];
  return {
    sendMail(message) {
      messages.push(message);
      onMessage?.(message);
      return Promise.resolve();
    },
    getLatestCode(email) {
      const message = messages.findLast(({ to }) => email === undefined || to === email);
      return message?.subject.match(/\d{8}/)?.[0] ?? null;
    },
  };
}
