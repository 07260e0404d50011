import type { Day } from '@domain/days';
import { GENDER_LABELS, type Horse } from '@domain/horse';
import { formatPhone } from '@domain/phone';
import { CONTACT_ROLE_LABELS, type Contact, type Profile } from '@domain/profile';
import { formatAge } from './format/text';

function isSameContact(first: Contact, second: Contact | undefined): boolean {
  return first.role === second?.role && first.name === second.name && first.phone === second.phone;
}

/** Omit `previous` to add, or `next` to remove. Applying it twice gives the same list. */
export function replaceContact(
  contacts: Contact[],
  previous: Contact | undefined,
  next: Contact | undefined,
): Contact[] {
  const isAffected = (contact: Contact): boolean =>
    isSameContact(contact, previous) || isSameContact(contact, next);
  const index = contacts.findIndex(isAffected);
  const result = contacts.filter((contact) => !isAffected(contact));
  if (next) result.splice(index === -1 ? result.length : index, 0, next);
  return result;
}

function describeHorse({ name, gender, breed, birthYear }: Horse, today: Day): string {
  const details = [
    gender !== 'other' && GENDER_LABELS[gender],
    breed,
    birthYear && formatAge(birthYear, today),
  ].filter(Boolean);
  return details.length > 0 ? `${name} (${details.join(', ')})` : name;
}

/** Numbers are in international format, because the recipient's region is unknown. */
export function buildContactCard(profile: Profile, horses: Horse[], today: Day): string {
  const sections = {
    Owner: [profile.displayName, profile.phone && formatPhone(profile.phone)],
    Horses: horses.map((horse) => describeHorse(horse, today)),
    Yard: [profile.yardName, profile.yardAddress],
    'Who to call': profile.contacts.map(
      ({ role, name, phone }) => `${CONTACT_ROLE_LABELS[role]}: ${name}, ${formatPhone(phone)}`,
    ),
  };
  return Object.entries(sections)
    .filter(([, lines]) => lines.some(Boolean))
    .map(([heading, lines]) => [heading.toUpperCase(), ...lines].filter(Boolean).join('\n'))
    .join('\n\n');
}

/** The role "other" says nothing about what a contact does, so it never fits. */
export function listFittingContacts(contacts: Contact[], role: Contact['role']): Contact[] {
  return contacts.filter((contact) => contact.role === role && role !== 'other');
}
