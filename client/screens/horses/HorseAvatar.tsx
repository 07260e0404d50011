import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '@/components/IconBadge';
import { useHorsePhotoSource } from '@/hooks/useHorsePhoto';
import type { Horse } from '@domain/horse';

/** The horse icon shows until the photo has loaded, and if there is none. */
export function Avatar({
  source,
  size,
}: {
  source: ImageSource | undefined;
  size: number;
}): ReactElement {
  return (
    <View aria-hidden>
      <IconBadge icon="horse" size={size} />
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          style={[StyleSheet.absoluteFill, { borderRadius: size / 2 }]}
        />
      )}
    </View>
  );
}

export function HorseAvatar({ horse, size }: { horse: Horse; size: number }): ReactElement {
  return <Avatar source={useHorsePhotoSource(horse)} size={size} />;
}
