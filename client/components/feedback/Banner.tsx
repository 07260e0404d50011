import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

// Above this, the action would leave the message too little width beside it.
const MAX_INLINE_ACTION_FONT_SCALE = 1.3;

export function Banner({
  icon,
  color = 'reminder',
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const backgroundColor = toTint(useColors()[color]);
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_ACTION_FONT_SCALE;
  return (
    <View style={[styles.banner, isStacked && styles.stacked, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <View accessible role="alert" aria-live="polite" style={styles.body}>
        {title && <Text variant="label">{title}</Text>}
        <Text variant="detail">{message}</Text>
      </View>
      {action && <TextButton {...action} style={isStacked && styles.fullWidth} />}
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
  stacked: { flexWrap: 'wrap', rowGap: 0 },
  fullWidth: { width: '100%' },
  body: { flex: 1, paddingVertical: spacing.sm },
});
