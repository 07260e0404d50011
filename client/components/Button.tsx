import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing, toTint, type ColorName } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
  plain: 'primary',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  isDisabled?: boolean;
  isPending?: boolean;
  onPress(): void;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isPending = false,
  onPress,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  const backgroundColors = {
    primary: colors.primary,
    secondary: toTint(colors.primary),
    danger: toTint(colors.danger),
    plain: 'transparent',
  };

  return (
    <Touchable
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: backgroundColors[variant] },
        isDisabled && styles.disabled,
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isPending && <Icon name={icon} color={labelColor} />}
      <Text variant="strong" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
