import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ENTRY_KINDS } from '@/components/entries/entryKinds';
import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import type { CalendarEntry } from '@/lib/calendar';

type CalendarKind = CalendarEntry['kind'];

export const CALENDAR_KINDS = {
  ...ENTRY_KINDS,
  followUp: { label: 'Follow-up', icon: 'bell', color: 'health' },
} as const;

export const DOT_ORDER: CalendarKind[] = [
  'health',
  'followUp',
  'appointment',
  'training',
  'reminder',
];

export function CalendarDot({ kind, size }: { kind: CalendarKind; size: number }): ReactElement {
  const color = useColors()[CALENDAR_KINDS[kind].color];
  const backgroundColor = kind === 'followUp' ? 'transparent' : color;
  return (
    <View
      style={[styles.dot, { width: size, height: size, borderColor: color, backgroundColor }]}
    />
  );
}

export function CalendarLegend(): ReactElement {
  return (
    <HStack wrap aria-hidden style={styles.legend}>
      {DOT_ORDER.map((kind) => (
        <HStack key={kind} gap="xs">
          <CalendarDot kind={kind} size={8} />
          <Text variant="caption" color="muted">
            {CALENDAR_KINDS[kind].label}
          </Text>
        </HStack>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radii.pill, borderWidth: 1.5 },
  legend: {
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    padding: spacing.md,
  },
});
