import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { HStack } from '@/components/Stack';
import { useDialog } from '@/contexts/dialog';
import { useHorsePhotoSource } from '@/hooks/useHorsePhoto';
import { pickPhoto, type PhotoSource } from '@/lib/photos/pickPhoto';
import type { Horse } from '@domain/horse';
import { Avatar } from './HorseAvatar';

/** A local file to upload, null to remove the photo, or undefined to keep it. */
export type PhotoChange = string | null | undefined;

interface PhotoPickerProps {
  horse: Horse | undefined;
  change: PhotoChange;
  onChange(change: PhotoChange): void;
}

export function PhotoPicker({ horse, change, onChange }: PhotoPickerProps): ReactElement {
  const showDialog = useDialog();
  const storedSource = useHorsePhotoSource(horse);
  const pickedSource = change ? { uri: change } : undefined;
  const source = change === undefined ? storedSource : pickedSource;

  async function choosePhoto(photoSource: PhotoSource): Promise<void> {
    const result = await pickPhoto(photoSource);
    switch (result.status) {
      case 'picked':
        return onChange(result.uri);
      case 'cameraDenied':
        return showDialog({
          title: 'Trotwell can’t use the camera',
          message: 'Allow it in your phone’s settings, or choose a photo from your library.',
          actions: [
            { label: 'Open settings', variant: 'primary', onPress: () => Linking.openSettings() },
          ],
        });
      case 'unreadable':
        return showDialog({
          title: 'That photo can’t be used',
          message: 'The file isn’t an image, or is too large to open. Try a JPEG or PNG.',
          actions: [],
          cancelLabel: 'OK',
        });
    }
  }

  // Not in a dialog: iOS cannot present the picker while a modal is still closing.
  return (
    <HStack gap="lg">
      <Avatar source={source} size={88} />
      <ChipRow>
        <Chip icon="image" label="Choose photo" onPress={() => choosePhoto('library')} />
        <Chip icon="camera" label="Take photo" onPress={() => choosePhoto('camera')} />
        {source && (
          <Chip
            label="Remove"
            aria-label="Remove photo"
            onPress={() => onChange(storedSource ? null : undefined)}
          />
        )}
      </ChipRow>
    </HStack>
  );
}
