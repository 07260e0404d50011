import { addToDay, type Day } from '@domain/days';
import type { TrainingSessionFields, TrainingType } from '@domain/trainingSession';
import { HORSE_IDS } from './horses';

type SessionTemplate = [type: TrainingType, durationMin: number, notes: string];

interface TrainingPlan {
  horseId: string;
  intervalDays: number;
  initialRating: number;
  finalRating: number;
  templates: SessionTemplate[];
}

const DAY_COUNT = 365;

const PLANS: TrainingPlan[] = [
  {
    horseId: HORSE_IDS.juniper,
    intervalDays: 2,
    initialRating: 5,
    finalRating: 8,
    templates: [
      ['flatWork', 45, 'Softer on the left rein. Next time: canter to walk.'],
      ['jumping', 45, 'Grid at 90 cm. Rushed the last element once.'],
      ['hack', 75, ''],
      ['flatWork', 40, 'Shoulder-in is coming. Keep the outside rein.'],
      ['poles', 30, 'Raised trot poles, good rhythm.'],
      ['crossCountry', 60, 'Straight into the water at the first ask.'],
      ['hack', 60, 'Long canter up the stubble field.'],
    ],
  },
  {
    horseId: HORSE_IDS.copper,
    intervalDays: 3,
    initialRating: 4,
    finalRating: 7,
    templates: [
      ['groundWork', 20, 'Stood still at the mounting block.'],
      ['flatWork', 30, 'Correct canter lead on both reins.'],
      ['poles', 30, ''],
      ['hack', 45, 'Passed the tractor with a lead from Bramble.'],
    ],
  },
  {
    horseId: HORSE_IDS.bramble,
    intervalDays: 8,
    initialRating: 7,
    finalRating: 6,
    templates: [
      ['groundWork', 20, 'In hand round the lanes.'],
      ['groundWork', 15, 'Carrot stretches.'],
    ],
  },
];

function expandPlan(plan: TrainingPlan, today: Day): TrainingSessionFields[] {
  const { horseId, intervalDays, initialRating, finalRating, templates } = plan;
  const sessions: TrainingSessionFields[] = [];
  let daysAgo = intervalDays - 1;
  while (daysAgo < DAY_COUNT) {
    for (const [type, durationMin, notes] of templates) {
      const trend = finalRating - ((finalRating - initialRating) * daysAgo) / DAY_COUNT;
      const rating = Math.round(
        trend + 0.8 * Math.sin(daysAgo / 5) + 0.5 * Math.sin(daysAgo * 1.3),
      );
      const date = addToDay(today, { days: -daysAgo });
      sessions.push({ horseId, type, date, durationMin, rating, notes });
      daysAgo += intervalDays;
    }
  }
  return sessions;
}

export function buildDemoSessions(today: Day): TrainingSessionFields[] {
  return PLANS.flatMap((plan) => expandPlan(plan, today));
}
