import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useToday } from '@/contexts/clock';
import { buildSaveSchema, type Collection, type StoredRow } from '@domain/collection';
import { useRowWriter } from '../useRowWriter';
import { useChangeTracker } from './useChangeTracker';
import { useSubmitForm, type SubmitForm } from './useSubmitForm';

interface RowFormOptions<Fields extends object, Row extends StoredRow> {
  collection: Collection<Fields, Row>;
  /** The row to edit, or undefined to create one. */
  existing: NoInfer<Row> | undefined;
  /** The initial values of a new row. */
  prefill: NoInfer<Partial<Fields>>;
  onSaved(row: NoInfer<Row>): void;
}

/** A form that creates or edits one row. */
export function useRowForm<Fields extends FieldValues, Row extends StoredRow & Fields>({
  collection,
  existing,
  prefill,
  onSaved,
}: RowFormOptions<Fields, Row>): SubmitForm<Fields> {
  const today = useToday();
  const { createRow, updateRow } = useRowWriter(collection);
  // Generated once, so that a retried create targets the same row.
  const [id] = useState(() => existing?.id ?? randomUUID());
  // A refetch may replace `existing`, but the form edits the version that it opened with.
  const [previous] = useState(existing);
  const pickChanges = useChangeTracker<Fields>(previous ?? {});

  return useSubmitForm({
    schema: buildSaveSchema(collection, { today: { from: today, to: today }, previous }),
    defaultValues: previous ?? { ...collection.defaults, ...prefill },
    send: (fields) => (previous ? updateRow(id, pickChanges(fields)) : createRow(id, fields)),
    onSuccess: onSaved,
  });
}
