import type { Mailer } from '../../server/mail/mailer';

export const printingMailer: Mailer = {
  send: async ({ to, subject, text }) =>
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`),
};
