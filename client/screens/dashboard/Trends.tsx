import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { RATING_CHART_HEIGHT, RatingChart } from '@/components/charts/RatingChart';
import { ChoiceChips } from '@/components/ChoiceChips';
import { SectionQueryView } from '@/components/feedback/SectionQueryView';
import { Section } from '@/components/Section';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { DAY_COUNT_CHOICES } from '@/constants/ranges';
import { TRENDS_HORSE_KEY } from '@/constants/storageKeys';
import { useToday } from '@/contexts/clock';
import { useReport } from '@/hooks/useReport';
import { useStoredValue } from '@/hooks/useStoredValue';
import { getLastDays } from '@domain/days';
import type { Horse } from '@domain/horse';
import type { HorseRatings } from '@domain/horseReports';

const GRAPHS = [
  { series: 'health', title: 'Health Rating', color: 'health' },
  { series: 'performance', title: 'Performance Rating', color: 'training' },
] as const;

function RatingGraphs({
  horseId,
  dayCount,
}: {
  horseId: string;
  dayCount: number;
}): ReactElement[] {
  const timeQuery = getLastDays(dayCount, useToday());
  const query = useReport<HorseRatings>(`/horses/${horseId}/ratings`, { dayCount }, { timeQuery });

  return GRAPHS.map(({ series, title, color }) => (
    <Card key={series}>
      <Text role="heading" aria-level={3} variant="strong">
        {title}
      </Text>
      <View style={query.isPending && styles.loading}>
        <SectionQueryView query={query}>
          {(ratings) =>
            ratings[series].length < 2 ? (
              <Text color="muted">Add at least two entries to see a trend</Text>
            ) : (
              <RatingChart label={title} points={ratings[series]} color={color} />
            )
          }
        </SectionQueryView>
      </View>
    </Card>
  ));
}

export function Trends({ horses }: { horses: Horse[] }): ReactElement {
  const [storedHorseId, setStoredHorseId] = useStoredValue<string>(TRENDS_HORSE_KEY);
  const [dayCount, setDayCount] = useState(90);
  const horse = horses.find(({ id }) => id === storedHorseId) ?? horses[0];
  const isChoiceLoaded = storedHorseId !== undefined;

  return (
    <Section title="Trends">
      <ChoiceChips
        label="Horse"
        choices={horses.map(({ id, name }) => ({ value: id, label: name }))}
        value={horse?.id}
        onChange={setStoredHorseId}
      />
      <Segments label="Range" choices={DAY_COUNT_CHOICES} value={dayCount} onChange={setDayCount} />
      {horse && isChoiceLoaded && <RatingGraphs horseId={horse.id} dayCount={dayCount} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  loading: { height: RATING_CHART_HEIGHT },
});
