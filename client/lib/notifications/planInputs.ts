import type { SendRequest } from '@/types/apiClient';
import { appointmentCollection, type Appointment } from '@domain/appointment';
import type { Collection, ListFilters, StoredRow } from '@domain/collection';
import { healthRecordCollection, type FollowUp } from '@domain/healthRecord';
import { horseCollection, type Horse } from '@domain/horse';
import { recurringReminderCollection, type RecurringReminder } from '@domain/recurringReminder';
import { fetchAllRows } from '../collectionRequests';

/** The rows that notifications are planned from. The device stores them whole. */
export interface PlanInputs {
  horses: Horse[];
  followUps: Omit<FollowUp, 'notes'>[];
  appointments: Omit<Appointment, 'notes'>[];
  recurringReminders: RecurringReminder[];
}

/** A saved row, or a deleted one if `row` is undefined. */
export interface RowChange {
  collection: Collection;
  id: string;
  row: StoredRow | undefined;
}

type InputRow = StoredRow & { horseId?: string; notes?: string };

function listSources(): { name: keyof PlanInputs; collection: Collection; filters: ListFilters }[] {
  const upcoming = { status: 'scheduled', from: new Date().toISOString() };
  return [
    { name: 'horses', collection: horseCollection, filters: {} },
    { name: 'followUps', collection: healthRecordCollection, filters: { followUp: 'open' } },
    { name: 'appointments', collection: appointmentCollection, filters: upcoming },
    { name: 'recurringReminders', collection: recurringReminderCollection, filters: {} },
  ];
}

export const EMPTY_PLAN_INPUTS: PlanInputs = {
  horses: [],
  followUps: [],
  appointments: [],
  recurringReminders: [],
};

// No notification shows the notes, and they could exceed Android's limit for a stored value.
function omitNotes({ notes: _notes, ...row }: InputRow): InputRow {
  return row;
}

export async function fetchPlanInputs(sendRequest: SendRequest): Promise<PlanInputs> {
  const entries = listSources().map(async ({ name, collection, filters }) => [
    name,
    (await fetchAllRows(sendRequest, collection, filters)).map(omitNotes),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

export function affectsPlan(change: RowChange): boolean {
  return listSources().some(({ collection }) => collection === change.collection);
}

export function patchPlanInputs(inputs: PlanInputs, change: RowChange): PlanInputs {
  const deletedHorseId = change.collection === horseCollection && !change.row ? change.id : null;

  const entries = listSources().map(({ name, collection, filters }) => {
    const storedRows: InputRow[] = inputs[name];
    const rows = storedRows.filter(({ horseId }) => horseId !== deletedHorseId);
    if (collection !== change.collection) return [name, rows];

    const otherRows = rows.filter(({ id }) => id !== change.id);
    const { row } = change;
    return [
      name,
      row && collection.matchesFilters(row, filters) ? [...otherRows, omitNotes(row)] : otherRows,
    ];
  });
  return Object.fromEntries(entries);
}
