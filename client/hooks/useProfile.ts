import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { UNPERSISTED } from '@/lib/cache/queryKeys';
import type { Profile, ProfileFields } from '@domain/profile';

const PROFILE_KEY = [UNPERSISTED, 'profile'];

export function useProfile(): Profile {
  const { sendRequest, storedProfile, storeProfile } = useSession();
  const { data } = useQuery({
    queryKey: PROFILE_KEY,
    queryFn: async ({ signal }) => {
      const profile = await sendRequest<Profile>({ method: 'GET', path: '/me' });
      if (!signal.aborted) await storeProfile(profile);
      return profile;
    },
    initialData: storedProfile,
    initialDataUpdatedAt: 0,
  });
  return data;
}

export function useUpdateProfile(): (changes: Partial<ProfileFields>) => Promise<void> {
  const { sendRequest, storeProfile } = useSession();
  const queryClient = useQueryClient();
  return async (changes) => {
    const profile = await sendRequest<Profile>({ method: 'PATCH', path: '/me', body: changes });
    await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
    await storeProfile(profile);
    queryClient.setQueryData(PROFILE_KEY, profile);
  };
}

/** Returns an updater for changes that depend on the server's current profile, not the cached one. */
export function useUpdateLatestProfile(): (
  buildChanges: (latestProfile: Profile) => Partial<ProfileFields>,
) => Promise<void> {
  const { sendRequest } = useSession();
  const updateProfile = useUpdateProfile();
  return async (buildChanges) =>
    updateProfile(buildChanges(await sendRequest<Profile>({ method: 'GET', path: '/me' })));
}

export function useCompleteOnboarding(): () => Promise<void> {
  const updateLatestProfile = useUpdateLatestProfile();
  // `onboardedAt` is immutable, and a request whose response was lost may have set it.
  return () =>
    updateLatestProfile(({ onboardedAt }) => ({
      onboardedAt: onboardedAt ?? new Date().toISOString(),
    }));
}
