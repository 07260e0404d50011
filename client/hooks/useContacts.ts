import { Linking } from 'react-native';
import { useToday } from '@/contexts/clock';
import { useToast } from '@/contexts/toast';
import { buildContactCard } from '@/lib/contactCard';
import { replaceContact } from '@/lib/contacts';
import { shareText } from '@/lib/sharing';
import type { Contact } from '@domain/profile';
import { useAction, type Action } from './useAction';
import { useHorses } from './useHorses';
import { useProfile, useUpdateLatestProfile } from './useProfile';

export function useReplaceContact(): (previous?: Contact, next?: Contact) => Promise<void> {
  const updateLatestProfile = useUpdateLatestProfile();
  // A PATCH replaces the whole list, so the cached one could erase another device's contact.
  return (previous, next) =>
    updateLatestProfile(({ contacts }) => ({ contacts: replaceContact(contacts, previous, next) }));
}

export function useCallPhone(): (phone: string) => void {
  const showToast = useToast();
  return (phone) => {
    Linking.openURL(`tel:${phone}`).catch(() =>
      showToast({ message: 'This device can’t make calls.' }),
    );
  };
}

export function useShareContactCard(): Action {
  const profile = useProfile();
  const horses = useHorses() ?? [];
  const today = useToday();
  const showToast = useToast();
  return useAction('Not shared', async () => {
    const result = await shareText(buildContactCard(profile, horses, today));
    if (result === 'copied') showToast({ message: 'Contact card copied' });
  });
}
