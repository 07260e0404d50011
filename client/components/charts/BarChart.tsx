import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { VStack } from '../Stack';
import { Text } from '../Text';
import { AxisLabels } from './AxisLabels';

interface BarChartProps {
  bars: { label: string; value: number }[];
  formatValue(value: number): string;
}

const PLOT_HEIGHT = 128;
const EMPTY_BAR_HEIGHT = 3;

export function BarChart({ bars, formatValue }: BarChartProps): ReactElement {
  const colors = useColors();
  const maxValue = Math.max(...bars.map(({ value }) => value));
  const summary = bars.map(({ label, value }) => `${label}: ${formatValue(value)}`).join('; ');
  const endLabels = bars
    .filter((_, index) => index === 0 || index === bars.length - 1)
    .map(({ label }) => label);

  return (
    <VStack gap="xs" accessible role="img" aria-label={summary}>
      <Text variant="caption" color="muted">
        {formatValue(maxValue)}
      </Text>
      <View style={[styles.plot, { borderColor: colors.border }]}>
        {bars.map(({ label, value }) => (
          <View
            key={label}
            style={[
              styles.bar,
              value > 0
                ? { height: (value / maxValue) * PLOT_HEIGHT, backgroundColor: colors.training }
                : { backgroundColor: colors.border },
            ]}
          />
        ))}
      </View>
      <AxisLabels labels={endLabels} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
    borderTopWidth: 1,
  },
  bar: { flex: 1, maxWidth: 56, minHeight: EMPTY_BAR_HEIGHT, borderRadius: spacing.xs },
});
