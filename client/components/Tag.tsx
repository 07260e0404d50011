import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, toTint, type ColorName } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TagProps {
  label: string;
  icon: IconName;
  color: ColorName;
}

export function Tag({ label, icon, color }: TagProps): ReactElement {
  const backgroundColor = toTint(useColors()[color]);
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Icon name={icon} color={color} size={12} />
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
});
