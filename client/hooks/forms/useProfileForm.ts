import { deviceRegion } from '@/lib/deviceRegion';
import { formatPhone } from '@domain/phone';
import { buildProfileSchema, type ProfileFields } from '@domain/profile';
import { useProfile, useUpdateProfile } from '../useProfile';
import { useChangeTracker } from './useChangeTracker';
import { useSubmitForm, type SubmitForm } from './useSubmitForm';

type DetailFields = Omit<ProfileFields, 'onboardedAt' | 'contacts'>;

const schema = buildProfileSchema(deviceRegion).omit({ onboardedAt: true, contacts: true });

export function useProfileForm(onSaved: () => void): SubmitForm<DetailFields> {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const pickChanges = useChangeTracker<DetailFields>(profile);

  return useSubmitForm({
    schema,
    defaultValues: { ...profile, phone: profile.phone && formatPhone(profile.phone, deviceRegion) },
    send: (fields) => updateProfile(pickChanges(fields)),
    onSuccess: onSaved,
  });
}
