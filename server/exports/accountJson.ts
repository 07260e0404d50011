import type { Profile } from '@domain/profile';
import { appointmentStore } from '../db/appointments';
import type { Queryable } from '../db/database';
import { healthRecordStore } from '../db/healthRecords';
import { horseStore } from '../db/horses';
import { recurringReminderStore } from '../db/recurringReminders';
import { trainingSessionStore } from '../db/trainingSessions';

const EXPORTED_STORES = {
  horses: horseStore,
  healthRecords: healthRecordStore,
  appointments: appointmentStore,
  trainingSessions: trainingSessionStore,
  reminders: recurringReminderStore,
};

/** Yields one JSON document in chunks, so memory use does not grow with the account. */
export async function* generateAccountJson(
  db: Queryable,
  profile: Profile,
): AsyncGenerator<string> {
  yield `{"profile":${JSON.stringify(profile)}`;
  for (const [key, store] of Object.entries(EXPORTED_STORES)) {
    yield `,\n"${key}":[`;
    let separator = '\n';
    for await (const rows of store.listInBatches(db, profile.id)) {
      yield separator + rows.map((row) => JSON.stringify(row)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '}\n';
}
