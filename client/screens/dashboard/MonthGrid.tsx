import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useToday } from '@/contexts/clock';
import { useColors } from '@/contexts/theme';
import { listMonthWeeks, type CalendarEntry } from '@/lib/calendar';
import { formatLongDay, formatWeekdayInitial } from '@/lib/format/dates';
import { getPeriodStart } from '@/lib/periods';
import type { Day } from '@domain/days';
import { CALENDAR_KINDS, CalendarDot, DOT_ORDER } from './CalendarDot';

const DOT_SIZE = 6;

interface DayCellProps {
  day: Day;
  entries: CalendarEntry[];
  isSelected: boolean;
  onPress(): void;
}

function DayCell({ day, entries, isSelected, onPress }: DayCellProps): ReactElement {
  const colors = useColors();
  const isToday = day === useToday();
  const kinds = DOT_ORDER.filter((kind) => entries.some((entry) => entry.kind === kind));
  const labelParts = [
    formatLongDay(day),
    isToday && 'today',
    isSelected && 'selected',
    ...kinds.map((kind) => CALENDAR_KINDS[kind].label),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.dayNumber,
          { borderColor: isToday || isSelected ? colors.primary : 'transparent' },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant={isToday || isSelected ? 'label' : 'detail'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {Number(day.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {kinds.map((kind) => (
          <CalendarDot key={kind} kind={kind} size={DOT_SIZE} />
        ))}
      </View>
    </Touchable>
  );
}

interface MonthGridProps {
  selectedDay: Day;
  entriesByDay: Map<Day, CalendarEntry[]>;
  onSelectDay(day: Day): void;
}

export function MonthGrid({
  selectedDay,
  entriesByDay,
  onSelectDay,
}: MonthGridProps): ReactElement {
  const monthStart = getPeriodStart(selectedDay, 'month');
  const weeks = listMonthWeeks(monthStart);

  function renderDay(day: Day): ReactElement {
    if (getPeriodStart(day, 'month') !== monthStart) return <VStack key={day} fill />;
    return (
      <DayCell
        key={day}
        day={day}
        entries={entriesByDay.get(day) ?? []}
        isSelected={day === selectedDay}
        onPress={() => onSelectDay(day)}
      />
    );
  }

  return (
    <View>
      <HStack aria-hidden>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="caption" color="muted" align="center" style={styles.weekday}>
            {formatWeekdayInitial(day)}
          </Text>
        ))}
      </HStack>
      {weeks.map((week) => (
        <HStack key={week[0]}>{week.map(renderDay)}</HStack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, paddingBottom: spacing.xs },
  cell: { flex: 1, height: sizes.input, alignItems: 'center', justifyContent: 'center', gap: 3 },
  dayNumber: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 2 },
});
