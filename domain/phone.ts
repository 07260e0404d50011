import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import * as z from 'zod';
import { MAX_LENGTH } from './fields';

const INVALID_PHONE_MESSAGE =
  'That doesn’t look like a phone number. Try it with the country code, like +44 or +1.';

/** Returns the E.164 form of `text`. Without `region`, only the international form parses. */
export function parsePhone(text: string, region?: CountryCode): string | undefined {
  // Contacts apps wrap a copied number in invisible direction marks, and people write "(+44)".
  const typed = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^\(\+/, '+(');
  const phone = parsePhoneNumberFromString(typed, { defaultCountry: region, extract: false });
  if (!phone?.isPossible() || phone.ext) return undefined;

  // Without a dialing prefix, a foreign number of a possible length would be misread as local.
  const hasDialingPrefix = /^\(?[+0]/.test(typed);
  return hasDialingPrefix || phone.isValid() ? phone.number : undefined;
}

/** Uses the national format only if it parses back to the same number in `region`. */
export function formatPhone(e164: string, region?: CountryCode): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  const national = phone.formatNational();
  return parsePhone(national, region) === e164 ? national : phone.formatInternational();
}

/** Parses to E.164, and blank text to null. */
export function buildPhoneSchema(region?: CountryCode): z.ZodType<string | null, string | null> {
  return z
    .string(INVALID_PHONE_MESSAGE)
    .max(MAX_LENGTH.other, INVALID_PHONE_MESSAGE)
    .nullable()
    .transform((text) => (text?.trim() ? parsePhone(text, region) : null))
    .pipe(z.string(INVALID_PHONE_MESSAGE).nullable());
}
