import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { formatCount, formatDecimal, joinDetails } from '@/lib/format/text';
import { TRAINING_TYPE_LABELS } from '@domain/trainingSession';
import type { TrainingStats } from '@domain/trainingStats';

export function TypeMix({ stats }: { stats: TrainingStats }): ReactElement {
  const colors = useColors();
  return (
    <Card role="list">
      {stats.byType.map(({ type, count, averageRating }) => (
        <VStack key={type} gap="xs" accessible role="listitem">
          <HStack wrap style={styles.labels}>
            <Text variant="label">{TRAINING_TYPE_LABELS[type]}</Text>
            <Text variant="detail" color="muted">
              {joinDetails(
                formatCount(count, 'session'),
                averageRating !== null && `avg ${formatDecimal(averageRating)}`,
              )}
            </Text>
          </HStack>
          <View style={[styles.bar, { backgroundColor: colors.border }]}>
            <View
              style={[
                styles.bar,
                { width: `${(count / stats.count) * 100}%`, backgroundColor: colors.training },
              ]}
            />
          </View>
        </VStack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between', columnGap: spacing.sm },
  bar: { minWidth: 8, height: 8, borderRadius: radii.pill },
});
