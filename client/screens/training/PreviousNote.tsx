import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useToday } from '@/contexts/clock';
import { useColors } from '@/contexts/theme';
import { formatRelativeDay } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import type { TrainingSession } from '@domain/trainingSession';

export function PreviousNote({ session }: { session: TrainingSession }): ReactElement | null {
  const borderColor = useColors().accent;
  const today = useToday();
  if (!session.notes) return null;

  return (
    <View style={[styles.quote, { borderColor }]}>
      <Text variant="caption" color="muted">
        {joinDetails('Last note', formatRelativeDay(session.date, today))}
      </Text>
      <Text variant="detail">{session.notes}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 3, paddingLeft: spacing.md },
});
