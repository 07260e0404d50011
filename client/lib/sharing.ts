import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ExportedFile, ShareTextResult } from '@/types/sharing';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export async function shareText(message: string): Promise<ShareTextResult> {
  await Share.share({ message });
  return 'shared';
}

/** The file outlives the call, because on Android the receiving app reads it later. */
export async function shareFile({ name, mimeType, content }: ExportedFile): Promise<void> {
  const file = new File(getExportDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}

export async function deleteSharedFiles(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
