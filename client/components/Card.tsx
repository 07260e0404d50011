import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';

interface CardProps extends ViewProps {
  /** Omits the padding, for children such as rows that have their own. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...props }: CardProps): ReactElement {
  const backgroundColor = useColors().surface;
  return (
    <View style={[styles.card, !isFlush && styles.padded, { backgroundColor }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  padded: { padding: spacing.lg, gap: spacing.md },
});
