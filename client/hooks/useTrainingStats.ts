import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '@/contexts/clock';
import { weekStartsOn } from '@/lib/weekStart';
import type { ListFilters } from '@domain/collection';
import { clampDay, getLastDays } from '@domain/days';
import { TRAINING_STATS_PATH, type Period, type TrainingStats } from '@domain/trainingStats';
import { useReport, type ReportOptions } from './useReport';

interface StatsFilters extends ListFilters {
  /** Selects this many days up to today, instead of `from` and `to`. */
  dayCount?: number;
}

/** Excludes sessions that are dated after today. */
export function useTrainingStats(
  filters: StatsFilters,
  period: Period,
  options?: ReportOptions,
): UseQueryResult<TrainingStats> {
  const today = useToday();
  const { dayCount, from, to = today } = filters;
  const timeQuery = dayCount
    ? getLastDays(dayCount, today)
    : { from: from && clampDay(from), to: clampDay(to, today) };
  return useReport(
    TRAINING_STATS_PATH,
    { ...filters, period, weekStartsOn },
    { ...options, timeQuery },
  );
}

export function useMatchCount(filters: ListFilters): number | undefined {
  return useReport<TrainingStats>(TRAINING_STATS_PATH, { ...filters, period: 'year' }).data?.count;
}
