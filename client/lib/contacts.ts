import type { Contact } from '@domain/profile';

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

/** The role "other" says nothing about what a contact does, so it never fits. */
export function listFittingContacts(contacts: Contact[], role: Contact['role']): Contact[] {
  return contacts.filter((contact) => contact.role === role && role !== 'other');
}
