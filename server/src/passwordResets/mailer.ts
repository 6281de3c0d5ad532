import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail: (message: MailMessage) => Promise<void>;
}

/** Returns a mailer that sends through `SMTP_URL`, or null if that is unset. */
export function createMailer(config: Config): Mailer | null {
  if (!config.SMTP_URL) {
    return null;
  }
  const transport = createTransport(config.SMTP_URL);
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: config.MAIL_FROM });
    },
  };
}
