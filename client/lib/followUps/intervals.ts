import type { Duration } from 'date-fns';
import { addToDay, type Day } from '@domain/days';
import type { HealthRecord } from '@domain/healthRecord';
import { compareNewestFirst } from '@domain/logEntry';
import { foldText } from '@domain/search';

export interface FollowUpInterval {
  label: string;
  duration: Duration;
}

export const FOLLOW_UP_INTERVALS: FollowUpInterval[] = [
  { label: '1 week', duration: { weeks: 1 } },
  ...[2, 4, 6, 8].map((weeks) => ({ label: `${weeks} weeks`, duration: { weeks } })),
  ...[3, 6, 12].map((months) => ({ label: `${months} months`, duration: { months } })),
];

export function findInterval(date: Day, followUpDate: Day | null): FollowUpInterval | undefined {
  return FOLLOW_UP_INTERVALS.find(({ duration }) => addToDay(date, duration) === followUpDate);
}

export function findLastUsedInterval(
  records: HealthRecord[],
  horseId: string,
  title: string,
): FollowUpInterval | undefined {
  return records
    .filter((record) => record.horseId === horseId && foldText(record.title) === foldText(title))
    .sort(compareNewestFirst)
    .map(({ date, followUpDate }) => findInterval(date, followUpDate))
    .find((interval) => interval !== undefined);
}
