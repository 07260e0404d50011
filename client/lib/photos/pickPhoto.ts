import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { MAX_PHOTO_SIDE_PX } from '@domain/horse';

export type PhotoSource = 'library' | 'camera';

type PickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' | 'cameraDenied' | 'unreadable' };

/** Always re-encodes, because iOS can return HEIC, which the server cannot read. */
async function convertToSmallJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own dimensions can be 0, or ignore the EXIF orientation.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PX) {
    context.resize(width > height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}

export async function pickPhoto(source: PhotoSource): Promise<PickResult> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    return { status: 'cameraDenied' };

  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset
      ? { status: 'picked', uri: await convertToSmallJpeg(asset.uri) }
      : { status: 'cancelled' };
  } catch {
    return { status: 'unreadable' };
  }
}
