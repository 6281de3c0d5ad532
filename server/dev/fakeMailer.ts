import type { Mailer, MailMessage } from '../src/passwordResets/mailer.ts';

export interface FakeMailer extends Mailer {
  /** Oldest first. */
  messages: MailMessage[];
}

/** Records each message instead of sending it, and passes its text to `printText`. */
export function createFakeMailer(printText?: (text: string) => void): FakeMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    sendMail(message) {
      messages.push(message);
      printText?.(`To: ${message.to}\nSubject: ${message.subject}\n\n${message.text}\n`);
      return Promise.resolve();
    },
  };
}
