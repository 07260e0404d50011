import type { Day } from '@domain/days';
import { GENDER_LABELS, type Horse } from '@domain/horse';
import { formatPhone } from '@domain/phone';
import { CONTACT_ROLE_LABELS, type Profile } from '@domain/profile';
import { formatAge } from './format/text';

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
