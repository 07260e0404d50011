import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecheckChain } from '@/hooks/useFollowUps';
import { formatWithYear } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';

const NODE_SIZE = 40;
// Routine visits form chains of dozens, so only the neighbors of the record show at first.
const COLLAPSED_RADIUS = 4;

function RatingNode({ rating, isCurrent }: { rating: number; isCurrent: boolean }): ReactElement {
  const colors = useColors();
  const backgroundColor = isCurrent ? colors.primary : colors.background;
  return (
    <View
      role="img"
      aria-label={`Rated ${rating}`}
      style={[styles.node, { backgroundColor, borderColor: colors.primary }]}
    >
      <Text variant="strong" color={isCurrent ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
        {rating}
      </Text>
    </View>
  );
}

export function RecheckTimeline({ recordId }: { recordId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const backgroundColor = useColors().primary;
  const chain = useRecheckChain(recordId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (chain.length < 2) return null;

  const currentIndex = chain.findIndex(({ id }) => id === recordId);
  const records = chain.filter(
    (_, index) => isExpanded || Math.abs(index - currentIndex) <= COLLAPSED_RADIUS,
  );
  const expandAction = { label: `Show all (${chain.length})`, onPress: () => setIsExpanded(true) };

  return (
    <Section title="Timeline" action={records.length < chain.length ? expandAction : undefined}>
      <Card isFlush role="list">
        {records.map(({ id, title, date, rating }, index) => (
          <View key={id} role="listitem">
            {index > 0 && <View style={[styles.connector, { top: 0, backgroundColor }]} />}
            {index < records.length - 1 && (
              <View style={[styles.connector, { bottom: 0, backgroundColor }]} />
            )}
            <ListRow
              leading={<RatingNode rating={rating} isCurrent={id === recordId} />}
              title={title}
              subtitle={joinDetails(formatWithYear(date), id === recordId && 'This record')}
              onPress={
                id === recordId ? undefined : () => navigation.replace('HealthRecordDetail', { id })
              }
            />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  connector: {
    position: 'absolute',
    left: spacing.lg + NODE_SIZE / 2 - 1,
    width: 2,
    height: '50%',
  },
});
