import { createTransport } from 'nodemailer';
import { expect, test, vi } from 'vitest';
import { createMailer } from './mailer.ts';

vi.mock('nodemailer', () => ({ createTransport: vi.fn() }));

test('returns null without SMTP_URL', () => {
  expect(createMailer({})).toBeNull();
});

test('sends from MAIL_FROM through SMTP_URL', async () => {
  const transport = { sendMail: vi.fn() };
  createTransport.mockReturnValue(transport);
  const mailer = createMailer({ SMTP_URL: 'smtps://mail.invalid', MAIL_FROM: 'hello@example.com' });
  const message = { to: 'fan@example.com', subject: 'Subject', text: 'Text' };

  await mailer.sendMail(message);

  expect(createTransport).toHaveBeenCalledWith('smtps://mail.invalid');
  expect(transport.sendMail).toHaveBeenCalledWith({ ...message, from: 'hello@example.com' });
});
