import type { ReactElement } from 'react';
import { Illustration } from '@/components/art/Illustration';
import { Card } from '@/components/Card';
import { BarChart } from '@/components/charts/BarChart';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/Section';
import { StatGrid } from '@/components/StatGrid';
import { useToday } from '@/contexts/clock';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { useTrainingStats } from '@/hooks/useTrainingStats';
import { formatDayAndMonth, formatShortMonth } from '@/lib/format/dates';
import { choosePeriod, listPeriodStarts } from '@/lib/periods';
import { countDaysBetween, getLastDays, getYear, type Day } from '@domain/days';
import type { Period, TrainingStats } from '@domain/trainingStats';
import { TypeMix } from './TypeMix';

const PERIOD_FORMATTERS: Record<Period, (start: Day) => string> = {
  week: formatDayAndMonth,
  month: formatShortMonth,
  year: (start) => String(getYear(start)),
};

interface ProgressReportProps {
  horseId: string | undefined;
  /** The range always ends today. */
  start: { dayCount: number } | { from: Day };
}

export function ProgressReport({ horseId, start }: ProgressReportProps): ReactElement {
  const today = useToday();
  const range = 'from' in start ? { ...start, to: today } : getLastDays(start.dayCount, today);
  const openEntryForm = useOpenEntryForm();
  const period = choosePeriod(range);
  const query = useTrainingStats({ horseId, ...start }, period);

  function renderStats(stats: TrainingStats): ReactElement {
    const restDayCount = countDaysBetween(range.from, range.to) + 1 - stats.daysTrained;
    const bars = listPeriodStarts(range, period).map((periodStart) => ({
      label: PERIOD_FORMATTERS[period](periodStart),
      value: stats.byPeriod.find((totals) => totals.start === periodStart)?.minutes ?? 0,
    }));

    return (
      <>
        <StatGrid
          stats={{
            Sessions: stats.count,
            Hours: stats.minutes / 60,
            'Average rating': stats.averageRating,
            ...(horseId && { 'Rest days': restDayCount }),
          }}
        />
        <Section title={`Minutes per ${period}`}>
          <Card>
            <BarChart bars={bars} formatValue={(minutes) => `${minutes.toLocaleString()} min`} />
          </Card>
        </Section>
        <Section title="Mix of work">
          <TypeMix stats={stats} />
        </Section>
      </>
    );
  }

  const emptyState = (
    <EmptyState
      art={<Illustration name="training" />}
      title="No sessions in this time"
      message="Choose a longer range, or log today’s work."
      action={{
        label: 'Log training',
        onPress: () => openEntryForm('TrainingSessionForm', horseId),
      }}
    />
  );

  return (
    <QueryView query={query}>
      {(stats) => (
        <ScrollScreen tabIndex={0}>
          {stats.count > 0 ? renderStats(stats) : emptyState}
        </ScrollScreen>
      )}
    </QueryView>
  );
}
