import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, type ColorName } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  isFilled?: boolean;
  isPending?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color,
  isFilled,
  isPending,
  onPress,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isPending}
      onPress={onPress}
      style={[styles.button, isFilled && { backgroundColor: colors.surface }]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors.muted} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
