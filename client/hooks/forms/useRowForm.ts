import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { buildSaveSchema, type Collection, type StoredRow } from '@domain/collection';
import { getLocalDays } from '@domain/days';
import { useRowWriter } from '../useRowWriter';
import { useChangeTracker } from './useChangeTracker';
import { useSubmitForm, type SubmitForm } from './useSubmitForm';

export interface RowForm<Fields extends FieldValues> extends SubmitForm<Fields> {
  id: string;
}

export interface RowFormOptions<Fields extends object, Row extends StoredRow> {
  collection: Collection<Fields, Row>;
  /** The row to edit, or undefined to create one. */
  existing: NoInfer<Row> | undefined;
  /** The initial values of a new row. */
  prefill: NoInfer<Partial<Fields>>;
  newRowId?: string;
  onBeforeCreate?(id: string, fields: NoInfer<Fields>): void;
  onSaved(row: NoInfer<Row>): void;
}

/** A form that creates or edits one row. */
export function useRowForm<Fields extends FieldValues, Row extends StoredRow & Fields>({
  collection,
  existing,
  prefill,
  newRowId,
  onBeforeCreate,
  onSaved,
}: RowFormOptions<Fields, Row>): RowForm<Fields> {
  const { createRow, updateRow } = useRowWriter(collection);
  // Generated once, so that a retried create targets the same row.
  const [id] = useState(() => existing?.id ?? newRowId ?? randomUUID());
  // A refetch may replace `existing`, but the form edits the version that it opened with.
  const [previous] = useState(existing);
  const pickChanges = useChangeTracker<Fields>(previous ?? {});

  function saveFields(fields: Fields): Promise<Row> {
    if (previous) return updateRow(id, pickChanges(fields));
    onBeforeCreate?.(id, fields);
    return createRow(id, fields);
  }

  const submitForm = useSubmitForm({
    schema: buildSaveSchema(collection, { getPossibleDays: getLocalDays, previous }),
    defaultValues: previous ?? { ...collection.defaults, ...prefill },
    send: saveFields,
    onSuccess: onSaved,
  });
  return { ...submitForm, id };
}
