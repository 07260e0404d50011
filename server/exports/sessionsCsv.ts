import { stringify, type Options } from 'csv-stringify/sync';
import type { ListFilters } from '@domain/collection';
import { TRAINING_TYPE_LABELS } from '@domain/trainingSession';
import type { Queryable } from '../db/database';
import { horseStore } from '../db/horses';
import { trainingSessionStore } from '../db/trainingSessions';

const HEADER = ['Date', 'Horse', 'Type', 'Duration (min)', 'Rating', 'Notes'];

// Quoting all text keeps a semicolon in a note from starting a cell where that is the separator.
const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
};

export async function* generateSessionsCsv(
  db: Queryable,
  ownerId: string,
  filters: ListFilters,
): AsyncGenerator<string> {
  const horseNames = new Map<string, string>();
  for await (const horses of horseStore.listInBatches(db, ownerId)) {
    for (const { id, name } of horses) horseNames.set(id, name);
  }

  // Without the byte order mark, Excel reads the file in a legacy code page.
  yield stringify([HEADER], { ...CSV_OPTIONS, quoted_string: false, bom: true });
  for await (const sessions of trainingSessionStore.listInBatches(db, ownerId, filters)) {
    const records = sessions.map(({ date, horseId, type, durationMin, rating, notes }) => [
      date,
      horseNames.get(horseId),
      TRAINING_TYPE_LABELS[type],
      durationMin,
      rating,
      notes,
    ]);
    yield stringify(records, CSV_OPTIONS);
  }
}
