import { randomUUID } from 'node:crypto';
import { addToDay, parseDay, type Day } from '@domain/days';
import type { HealthRecordFields, HealthType } from '@domain/healthRecord';
import { HORSE_IDS } from './horses';

/** Visits at a fixed interval, one for each rating, oldest first. */
type VisitSeries = [
  horse: keyof typeof HORSE_IDS,
  type: HealthType,
  title: string,
  intervalDays: number,
  daysSinceLastVisit: number,
  ratings: number[],
];

const SERIES: VisitSeries[] = [
  ['juniper', 'farrier', 'New shoes', 42, 42, [7, 8, 7, 8, 8, 9, 7, 8]],
  ['juniper', 'veterinary', 'Vaccination', 182, 20, [8, 9]],
  ['juniper', 'therapy', 'Physiotherapy', 56, 6, [6, 7, 7, 9]],
  ['juniper', 'dentist', 'Dental check', 365, 300, [8]],
  ['bramble', 'farrier', 'Trim', 56, 30, [8, 8, 7, 8, 7, 6]],
  ['bramble', 'injury', 'Tendon strain', 28, 23, [3, 5, 7]],
  ['bramble', 'veterinary', 'Worming', 91, 94, [8, 8, 7]],
  ['copper', 'farrier', 'Trim', 42, 12, [7, 7, 8, 8, 8, 9, 8, 9]],
  ['copper', 'saddleFit', 'Saddle check', 91, 50, [6, 8, 8]],
];

const NOTES_BY_TYPE: Partial<Record<HealthType, string>> = {
  injury: 'Near fore. Cold hose twice a day and walk in hand.',
  therapy: 'A little tight behind the saddle. Carrot stretches daily.',
  saddleFit: 'Still filling out over the withers.',
};

export function buildDemoHealthRecords(today: Day): (HealthRecordFields & { id: string })[] {
  return SERIES.flatMap(([horse, type, title, intervalDays, daysSinceLastVisit, ratings]) => {
    const visits = ratings.map((rating) => ({ id: randomUUID(), rating }));
    return visits.map((visit, index) => {
      const daysAgo = daysSinceLastVisit + (visits.length - 1 - index) * intervalDays;
      const date = addToDay(today, { days: -daysAgo });
      const followUpDate = addToDay(date, { days: intervalDays });
      const isLastVisit = index === visits.length - 1;
      return {
        ...visit,
        horseId: HORSE_IDS[horse],
        type,
        title,
        date,
        notes: NOTES_BY_TYPE[type] ?? '',
        followUpDate,
        followUpDoneAt: isLastVisit ? null : parseDay(followUpDate).toISOString(),
        followUpNoticeDays: type === 'farrier' ? 7 : null,
        recheckOfId: visits[index - 1]?.id ?? null,
      };
    });
  });
}
