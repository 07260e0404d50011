import { countDaysBetween } from '@domain/days';
import type { RatingPoint } from '@domain/horseReports';
import { formatWithYear } from './format/dates';
import { formatDecimal } from './format/text';

/** Returns the distance from each point to the next, proportional to the days between them. */
export function computePointSpacings(points: RatingPoint[], plotWidth: number): number[] {
  const dayGaps = points.map(({ date }, index) =>
    countDaysBetween(date, points[index + 1]?.date ?? date),
  );
  const totalDays = dayGaps.reduce((sum, gap) => sum + gap, 0);
  return dayGaps.map((gap) => (gap / totalDays) * plotWidth);
}

export function describeTrend(points: RatingPoint[]): string {
  const ratings = points.map(({ rating }) => rating);
  const ends = [...points.slice(0, 1), ...points.slice(-1)].map(
    ({ date, rating }) => `${formatDecimal(rating)} on ${formatWithYear(date)}`,
  );
  const range = `Lowest ${formatDecimal(Math.min(...ratings))}, highest ${formatDecimal(Math.max(...ratings))}`;
  return `${points.length} days rated, from ${ends.join(' to ')}. ${range}.`;
}
