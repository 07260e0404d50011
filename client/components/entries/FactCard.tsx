import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Card } from '../Card';
import { VStack } from '../Stack';
import { Text } from '../Text';

interface FactCardProps {
  /** Values by label. An empty value is omitted. */
  facts: Record<string, string | null | undefined>;
  notes?: string;
}

export function FactCard({ facts, notes }: FactCardProps): ReactElement {
  return (
    <Card>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <Text color="muted" style={styles.label}>
              {label}
            </Text>
            <Text variant="strong" align="right" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      {notes ? (
        <VStack gap="xs">
          <Text color="muted">Notes</Text>
          <Text selectable>{notes}</Text>
        </VStack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg },
  label: { maxWidth: '65%' },
  value: { flex: 1 },
});
