import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  isPending?: boolean;
  /** Grows to fill its row. */
  isStretched?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  isPending,
  isStretched,
  ...props
}: ChipProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? 'onPrimary' : 'text';
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.background, borderColor: colors.border };

  return (
    <Touchable
      aria-busy={isPending}
      disabled={isPending}
      style={[styles.touchTarget, isStretched && styles.stretched, isPending && styles.pending]}
      {...props}
    >
      <View style={[styles.chip, fill]}>
        {icon && <Icon name={icon} color={color} size={16} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

export function ChipRow(props: ViewProps): ReactElement {
  return <View style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    flexShrink: 1,
  },
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  chip: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  stretched: { flexGrow: 1 },
  pending: { opacity: 0.45 },
});
