import sql, { type Sql } from 'sql-template-tag';
import type { ListFilters } from '@domain/collection';
import { foldText } from '@domain/search';
import type { TrainingSession, TrainingSessionFields } from '@domain/trainingSession';
import { buildLogConditions, NEWEST_FIRST } from './logEntries';
import { buildOptionalCondition } from './statements';
import { Store } from './store';

export function buildSessionConditions(filters: ListFilters): Sql {
  const searchText = filters.q ? foldText(filters.q) : undefined;
  // Unlike LIKE, strpos has no wildcards to escape.
  return sql`
    ${buildLogConditions(filters)}
    ${buildOptionalCondition(sql`type = ${filters.type}`)}
    ${buildOptionalCondition(sql`strpos(search_text, ${searchText}) > 0`)}`;
}

export const trainingSessionStore = new Store<TrainingSessionFields, TrainingSession>({
  tableName: 'training_sessions',
  fieldNames: ['horseId', 'type', 'date', 'durationMin', 'rating', 'notes'],
  buildInternalFields: ({ notes }) => ({ searchText: foldText(notes) }),
  buildConditions: buildSessionConditions,
  getSortOrder: () => NEWEST_FIRST,
});
