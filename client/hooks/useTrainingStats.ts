import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '@/contexts/clock';
import { weekStartsOn } from '@/lib/weekStart';
import type { ListFilters } from '@domain/collection';
import { clampDay } from '@domain/days';
import { TRAINING_STATS_PATH, type Period, type TrainingStats } from '@domain/trainingStats';
import { useReport, type ReportOptions } from './useReport';

/** Excludes sessions that are dated after today. */
export function useTrainingStats(
  filters: ListFilters,
  period: Period,
  options?: ReportOptions,
): UseQueryResult<TrainingStats> {
  const today = useToday();
  const from = filters.from && clampDay(filters.from);
  const to = clampDay(filters.to ?? today, today);
  return useReport(TRAINING_STATS_PATH, { ...filters, from, to, period, weekStartsOn }, options);
}

export function useMatchCount(filters: ListFilters): number | undefined {
  return useReport<TrainingStats>(TRAINING_STATS_PATH, { ...filters, period: 'year' }).data?.count;
}
