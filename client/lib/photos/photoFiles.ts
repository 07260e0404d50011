import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// Where expo-image-picker and expo-image-manipulator write their copies.
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export async function buildPhotoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  // React Native's XMLHttpRequest streams a file from this descriptor, which the DOM types omit.
  form.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return form;
}

export async function deleteCachedPhotos(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
