import { createTransport } from 'nodemailer';
import type { Config } from '../config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<unknown>;
}

/** Returns undefined if SMTP_URL is not set. */
export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer | undefined {
  if (!SMTP_URL) return undefined;
  const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
  return { send: (mail) => transport.sendMail(mail) };
}
