import type { CountryCode } from 'libphonenumber-js';
import * as z from 'zod';
import { APPOINTMENT_TYPE_LABELS } from './appointment';
import { displayNameSchema, emailSchema } from './credentials';
import type { Instant } from './days';
import {
  buildEnumSchema,
  buildNullableTextSchema,
  buildRequiredTextSchema,
  instantSchema,
  MAX_LENGTH,
} from './fields';
import { buildPhoneSchema } from './phone';

export const MAX_CONTACT_COUNT = 20;

export const CONTACT_ROLE_LABELS = {
  emergency: 'Emergency contact',
  ...APPOINTMENT_TYPE_LABELS,
};
export type ContactRole = keyof typeof CONTACT_ROLE_LABELS;

export interface Contact {
  role: ContactRole;
  name: string;
  phone: string;
}

export interface ProfileFields {
  displayName: string;
  email: string;
  onboardedAt: Instant | null;
  phone: string | null;
  address: string | null;
  yardName: string | null;
  yardAddress: string | null;
  contacts: Contact[];
}

export interface Profile extends ProfileFields {
  id: string;
  createdAt: Instant;
}

export interface AuthResponse {
  token: string;
  profile: Profile;
}

type ObjectSchema<Fields> = z.ZodObject<{ [Name in keyof Fields]: z.ZodType<Fields[Name]> }>;

/** The app passes the device's `region`. The server passes none. */
export function buildContactSchema(region?: CountryCode): ObjectSchema<Contact> {
  return z.object({
    role: buildEnumSchema(CONTACT_ROLE_LABELS, 'Choose who they are.'),
    name: buildRequiredTextSchema(MAX_LENGTH.name, 'Enter their name.'),
    phone: buildPhoneSchema(region).pipe(z.string('Enter their phone number.')),
  });
}

export function buildProfileSchema(region?: CountryCode): ObjectSchema<ProfileFields> {
  return z.object({
    displayName: displayNameSchema,
    email: emailSchema,
    onboardedAt: instantSchema.nullable(),
    phone: buildPhoneSchema(region),
    address: buildNullableTextSchema(MAX_LENGTH.other),
    yardName: buildNullableTextSchema(MAX_LENGTH.name),
    yardAddress: buildNullableTextSchema(MAX_LENGTH.other),
    // The length is checked first, so an oversized list is rejected without parsing its items.
    contacts: z
      .array(z.unknown(), 'Send a list of contacts.')
      .max(MAX_CONTACT_COUNT, `You can keep up to ${MAX_CONTACT_COUNT} people.`)
      .nullable()
      .transform((contacts): unknown => contacts ?? [])
      .pipe(z.array(buildContactSchema(region))),
  });
}

export const profileSchema = buildProfileSchema();

/** The e-mail can be corrected only until onboarding ends. */
export function buildProfileUpdateSchema(previous: Profile): z.ZodType<ProfileFields> {
  return profileSchema.transform((fields, { addIssue }) => {
    for (const name of ['email', 'onboardedAt'] as const) {
      if (previous.onboardedAt && fields[name] !== previous[name]) {
        addIssue({ code: 'custom', path: [name], message: 'This can’t be changed after set-up.' });
      }
    }
    return fields;
  });
}
