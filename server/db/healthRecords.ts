import type { HealthRecord, HealthRecordFields } from '@domain/healthRecord';
import { buildLogConditions, NEWEST_FIRST } from './logEntries';
import { Store } from './store';

export const healthRecordStore = new Store<HealthRecordFields, HealthRecord>({
  tableName: 'health_records',
  fieldNames: ['horseId', 'type', 'date', 'rating', 'title', 'notes', 'followUpDate'],
  buildConditions: buildLogConditions,
  getSortOrder: () => NEWEST_FIRST,
});
