import type { Day } from './days';

export interface HorseSummary {
  counts: Record<'healthRecords' | 'trainingSessions' | 'appointments' | 'reminders', number>;
  latestHealthRating: number | null;
  latestPerformanceRating: number | null;
}

/** The average of one day's ratings. */
export interface RatingPoint {
  date: Day;
  rating: number;
}

export interface HorseRatings {
  health: RatingPoint[];
  performance: RatingPoint[];
}
