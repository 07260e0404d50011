import * as z from 'zod';
import type { Day } from './days';
import type { TrainingType } from './trainingSession';

export const TRAINING_STATS_PATH = '/training-sessions/stats';

const WEEKDAY_MESSAGE = 'Use a weekday from 0 (Sunday) to 6.';

export const statsQuerySchema = z.object({
  period: z.literal(['week', 'month', 'year'], 'Use "week", "month" or "year".').default('week'),
  weekStartsOn: z
    .string(WEEKDAY_MESSAGE)
    .regex(/^[0-6]$/, WEEKDAY_MESSAGE)
    .transform(Number)
    .default(1),
});

export type StatsQuery = z.output<typeof statsQuerySchema>;
export type Period = StatsQuery['period'];

export interface TrainingTotals {
  count: number;
  minutes: number;
  averageRating: number | null;
}

export interface TrainingStats extends TrainingTotals {
  daysTrained: number;
  firstDate: Day | null;
  /** Most frequent first. */
  byType: (TrainingTotals & { type: TrainingType })[];
  /** Oldest first. A period without sessions is omitted. */
  byPeriod: (TrainingTotals & { start: Day })[];
}
