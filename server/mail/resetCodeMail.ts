import { RESET_CODE_LIFETIME_MINUTES } from '@domain/credentials';
import type { Mail } from './mailer';

/** Contains no user text: anyone can sign up with any address and then request this mail. */
export function buildResetCodeMail(to: string, code: string): Mail {
  const paragraphs = [
    `Your Trotwell code is ${code}`,
    `Enter it in the app within ${RESET_CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
    'If you did not ask for it, ignore this e-mail. Your password stays as it is.',
  ];
  return { to, subject: 'Reset your Trotwell password', text: paragraphs.join('\n\n') };
}
