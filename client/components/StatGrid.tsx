import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { formatDecimal } from '@/lib/format/text';
import { Card } from './Card';
import { Text } from './Text';

/** `stats` holds values by label. A null value shows as a dash. */
export function StatGrid({ stats }: { stats: Record<string, number | null> }): ReactElement {
  return (
    <View role="list" style={styles.grid}>
      {Object.entries(stats).map(([label, value]) => (
        <Card key={label} accessible role="listitem" style={styles.tile}>
          <Text variant="detail" color="muted">
            {label}
          </Text>
          <Text variant="title">{value === null ? '–' : formatDecimal(value)}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between', gap: 0 },
});
