import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { PROFILE_KEY } from '@/lib/cache/queryKeys';
import type { Profile, ProfileFields } from '@domain/account';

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
