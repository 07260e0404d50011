import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { SectionQueryView } from '@/components/feedback/SectionQueryView';
import { IconButton } from '@/components/IconButton';
import { ListHeading } from '@/components/ListHeading';
import { Section } from '@/components/Section';
import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useToday } from '@/contexts/clock';
import { useCalendar } from '@/hooks/useCalendar';
import { formatLongDay, formatLongMonth } from '@/lib/format/dates';
import { getPeriodStart } from '@/lib/periods';
import { addToDay, clampDay, type Day } from '@domain/days';
import { CalendarLegend } from './CalendarDot';
import { DayEntries } from './DayEntries';
import { MonthGrid } from './MonthGrid';

export function Calendar(): ReactElement {
  const today = useToday();
  // Undefined follows today, also across midnight.
  const [chosenDay, setChosenDay] = useState<Day>();
  const selectedDay = chosenDay ?? today;
  const monthStart = getPeriodStart(selectedDay, 'month');
  const query = useCalendar(monthStart);

  const shiftMonth = (months: number): void =>
    setChosenDay(clampDay(addToDay(selectedDay, { months })));
  const todayAction = { label: 'Today', onPress: () => setChosenDay(undefined) };

  return (
    <Section title="Calendar" action={selectedDay === today ? undefined : todayAction}>
      <Card isFlush style={styles.card}>
        <HStack>
          <IconButton icon="chevron-left" label="Previous month" onPress={() => shiftMonth(-1)} />
          <Text
            accessibilityLiveRegion="polite"
            variant="strong"
            align="center"
            style={styles.month}
          >
            {formatLongMonth(monthStart)}
          </Text>
          <IconButton icon="chevron-right" label="Next month" onPress={() => shiftMonth(1)} />
        </HStack>
        <MonthGrid
          selectedDay={selectedDay}
          entriesByDay={query.data ?? new Map()}
          onSelectDay={setChosenDay}
        />
        <CalendarLegend />
      </Card>
      <ListHeading title={formatLongDay(selectedDay)} />
      <SectionQueryView query={query}>
        {(entriesByDay) => <DayEntries entries={entriesByDay.get(selectedDay) ?? []} />}
      </SectionQueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  month: { flex: 1 },
});
