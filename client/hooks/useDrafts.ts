import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { UNPERSISTED } from '@/lib/cache/queryKeys';
import { isDraftSaved, listDrafts, readDraft, removeDraft, type Draft } from '@/lib/drafts';

const DRAFTS_KEY = [UNPERSISTED, 'drafts'];

/** Reads the drafts again whenever the screen gains focus. Newest first. */
export function useDrafts(): Draft[] {
  const { storage } = useSession();
  const enabled = useIsFocused();
  const { data = [] } = useQuery({
    queryKey: DRAFTS_KEY,
    queryFn: () => listDrafts(storage),
    enabled,
    staleTime: 0,
  });
  return data;
}

export function useDraft(id: string): UseQueryResult<Draft | null> {
  const { storage } = useSession();
  return useQuery({
    queryKey: [UNPERSISTED, 'draft', id],
    queryFn: async () => (await readDraft(storage, id)) ?? null,
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useDiscardDraft(): (id: string) => Promise<void> {
  const { storage } = useSession();
  const queryClient = useQueryClient();
  return (id) => {
    queryClient.setQueryData<Draft[]>(DRAFTS_KEY, (drafts) =>
      drafts?.filter((draft) => draft.id !== id),
    );
    return removeDraft(storage, id);
  };
}

export function useDiscardDraftIfSaved(draft: Draft): void {
  const { sendRequest } = useSession();
  const discardDraft = useDiscardDraft();
  useQuery({
    queryKey: [UNPERSISTED, 'isDraftSaved', draft],
    queryFn: async () => {
      const isSaved = await isDraftSaved(sendRequest, draft);
      if (isSaved) await discardDraft(draft.id);
      return isSaved;
    },
    enabled: useIsFocused() && draft.wasSubmitted,
    gcTime: 0,
  });
}
