import type { HealthType } from '@domain/healthRecord';
import type { Contact, ContactRole } from '@domain/profile';

export const PROVIDER_BY_HEALTH_TYPE = {
  veterinary: 'veterinarian',
  farrier: 'farrier',
  dentist: 'dentist',
  saddleFit: 'saddleFitter',
  injury: 'veterinarian',
  illness: 'veterinarian',
  nutrition: 'nutritionist',
  rehabilitation: 'veterinarian',
  therapy: 'massageBodyWork',
  other: 'other',
} as const satisfies Record<HealthType, ContactRole>;

/** The role "other" says nothing about what a contact does, so it never fits. */
export function listFittingContacts(contacts: Contact[], role: ContactRole): Contact[] {
  return contacts.filter((contact) => contact.role === role && role !== 'other');
}
