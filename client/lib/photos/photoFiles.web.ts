const pickedUrls = new Set<string>();

export async function buildPhotoForm(uri: string): Promise<FormData> {
  pickedUrls.add(uri);
  const form = new FormData();
  form.append('photo', await (await fetch(uri)).blob(), 'photo.jpg');
  return form;
}

/** The server sends photos with `Cache-Control: no-store`, so only picked ones are held. */
export async function deleteCachedPhotos(): Promise<void> {
  for (const url of pickedUrls) URL.revokeObjectURL(url);
  pickedUrls.clear();
}
