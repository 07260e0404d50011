import { useQueryClient } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { cacheSavedRow } from '@/lib/cache/cacheUpdates';
import { buildPhotoForm } from '@/lib/photos/photoFiles';
import { horseCollection, type Horse } from '@domain/horse';
import { useAction, type Action } from './useAction';

function getPhotoPath(horseId: string): string {
  return `${horseCollection.path}/${horseId}/photo`;
}

export function useHorsePhotoSource(horse: Horse | undefined): ImageSource | undefined {
  const { baseUrl } = useServices().apiClient;
  const { token } = useSession();
  // expo-image caches by URL, so the URL must change with the photo.
  const uri = horse?.photoFileId && `${baseUrl}${getPhotoPath(horse.id)}?v=${horse.photoFileId}`;
  // In a browser, expo-image fetches again for every new source object.
  return useMemo(
    () => (uri ? { uri, headers: { Authorization: `Bearer ${token}` } } : undefined),
    [token, uri],
  );
}

/** Uploads the local file `uri`, or removes the photo if `uri` is null. */
export function useSaveHorsePhoto(): Action<{ horse: Horse; uri: string | null }> {
  const { sendRequest } = useSession();
  const queryClient = useQueryClient();

  async function sendPhoto(horse: Horse, uri: string | null): Promise<Horse> {
    const path = getPhotoPath(horse.id);
    if (uri) return sendRequest({ method: 'POST', path, body: await buildPhotoForm(uri) });
    await sendRequest({ method: 'DELETE', path });
    return { ...horse, photoFileId: null };
  }

  return useAction('Horse saved, but not the photo', async ({ horse, uri }) =>
    cacheSavedRow(queryClient, horseCollection, await sendPhoto(horse, uri)),
  );
}
