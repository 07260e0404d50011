import * as z from 'zod';
import { buildRequiredTextSchema, MAX_LENGTH } from './fields';

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 15;

const MIN_PASSWORD_LENGTH = 8;
// bcrypt ignores every byte after this index.
const MAX_PASSWORD_BYTES = 72;

// Allows any script, and excludes the characters that are syntax in a mail header.
const EMAIL_PATTERN =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

export const WRONG_CREDENTIALS_MESSAGE = 'That e-mail or password isn’t right.';
export const EMAIL_IN_USE_MESSAGE = 'This e-mail is already in use.';

export const emailSchema = buildRequiredTextSchema(MAX_LENGTH.other, 'Enter your e-mail address.')
  .toLowerCase()
  .regex(EMAIL_PATTERN, 'Enter an e-mail address like name@example.com.');

export const displayNameSchema = buildRequiredTextSchema(MAX_LENGTH.name, 'Enter your name.');

// Keyboards differ in whether an accented letter is one code point or two.
const passwordSchema = z
  .string('Enter your password.')
  .normalize('NFC')
  .min(1, 'Enter your password.');

const newPasswordSchema = z
  .string('Choose a password.')
  .normalize('NFC')
  .min(MIN_PASSWORD_LENGTH, `Use ${MIN_PASSWORD_LENGTH} characters or more.`)
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `That’s too long. Use up to ${MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji.`,
  );

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export type SignInFields = z.output<typeof signInSchema>;

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export type SignUpFields = z.output<typeof signUpSchema>;

export const changePasswordSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordFields = z.output<typeof changePasswordSchema>;

export const forgotPasswordSchema = z.object({ email: emailSchema });

const RESET_CODE_MESSAGE = `Enter the ${RESET_CODE_LENGTH}-digit code from the e-mail.`;

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: z
    .string(RESET_CODE_MESSAGE)
    .normalize('NFKC')
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .length(RESET_CODE_LENGTH, RESET_CODE_MESSAGE)
    .regex(/^\d+$/, RESET_CODE_MESSAGE),
  newPassword: newPasswordSchema,
});
export type ResetPasswordFields = z.output<typeof resetPasswordSchema>;
