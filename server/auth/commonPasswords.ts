import { dictionary } from '@zxcvbn-ts/language-common';
import { ValidationError } from '../errors';

const commonPasswords = new Set(dictionary['passwords-common']);

export function rejectCommonPassword(fieldName: string, password: string): void {
  if (commonPasswords.has(password.trim().toLowerCase())) {
    throw new ValidationError({ [fieldName]: 'That password is too well known. Choose another.' });
  }
}
