import { TRAINING_TYPE_LABELS, type TrainingSession } from '@domain/trainingSession';
import type { TrainingTotals } from '@domain/trainingStats';
import { formatCount, formatDecimal, formatMinutes, joinDetails } from './format/text';

const RECENT_SESSION_COUNT = 10;

export function formatTotals({ count, minutes }: TrainingTotals): string {
  return joinDetails(formatCount(count, 'session'), minutes > 0 && formatMinutes(minutes));
}

function describeDifference(difference: number): string {
  if (difference === 0) return 'level with';
  return difference > 0 ? 'above' : 'below';
}

/** `sessions` are those of the same horse and type, newest first. */
export function compareWithRecentAverage(
  { id, date, type, rating }: TrainingSession,
  sessions: TrainingSession[],
): string {
  const earlierRatings = sessions
    .filter((session) => session.id !== id && session.date <= date)
    .slice(0, RECENT_SESSION_COUNT)
    .map((session) => session.rating);
  if (earlierRatings.length === 0) return `${TRAINING_TYPE_LABELS[type]}, rated ${rating}.`;

  const ratingSum = earlierRatings.reduce((sum, value) => sum + value);
  const average = Math.round((ratingSum / earlierRatings.length) * 10) / 10;
  const comparison = describeDifference(rating - average);
  return `Rated ${rating}, ${comparison} the recent ${TRAINING_TYPE_LABELS[type]} average of ${formatDecimal(average)}.`;
}
