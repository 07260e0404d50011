import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, toTint, type ColorName } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import type { IconName } from '@/types/icons';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextButton, type TextButtonProps } from '../TextButton';

interface BannerProps {
  icon: IconName;
  color?: ColorName;
  title?: string;
  message: string;
  action?: TextButtonProps;
}

export function Banner({
  icon,
  color = 'reminder',
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const backgroundColor = toTint(useColors()[color]);
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <View accessible role="alert" aria-live="polite" style={styles.body}>
        {title && <Text variant="label">{title}</Text>}
        <Text variant="detail">{message}</Text>
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  body: { flex: 1, paddingVertical: spacing.sm },
});
