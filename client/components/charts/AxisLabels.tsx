import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HStack } from '../Stack';
import { Text } from '../Text';

/** Spreads `labels` from one end of the axis to the other. Flex layout keeps them from overlapping. */
export function AxisLabels({ labels }: { labels: string[] }): ReactElement {
  return (
    <HStack gap="sm" style={styles.axis}>
      {labels.map((label, index) => (
        <Text key={index} variant="caption" color="muted" style={styles.label}>
          {label}
        </Text>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  axis: { justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
