import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, toTint, type ColorName } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconBadge({ icon, color = 'primary', size = 40 }: IconBadgeProps): ReactElement {
  const backgroundColor = toTint(useColors()[color]);
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
