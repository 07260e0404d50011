import type { TrainingSession, TrainingSessionFields } from '@domain/trainingSession';
import { buildLogConditions, NEWEST_FIRST } from './logEntries';
import { Store } from './store';

export const trainingSessionStore = new Store<TrainingSessionFields, TrainingSession>({
  tableName: 'training_sessions',
  fieldNames: ['horseId', 'type', 'date', 'durationMin', 'rating', 'notes'],
  buildConditions: buildLogConditions,
  getSortOrder: () => NEWEST_FIRST,
});
