import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSession } from '@/contexts/session';
import { writeDraft, type Draft, type DraftKind } from '@/lib/drafts';
import type { StoredRow } from '@domain/collection';
import { useDiscardDraft } from '../useDrafts';
import { useRowForm, type RowForm, type RowFormOptions } from './useRowForm';

interface DraftOptions {
  kind: DraftKind;
  /** The draft to resume. */
  draft: Draft | undefined;
}

/** A row form that keeps a new row's input on the device until it is saved or discarded. */
export function useDraftForm<Fields extends FieldValues, Row extends StoredRow & Fields>({
  kind,
  draft,
  ...options
}: RowFormOptions<Fields, Row> & DraftOptions): RowForm<Fields> {
  const { storage } = useSession();
  const discardDraft = useDiscardDraft();
  const wasSubmitted = useRef(draft?.wasSubmitted ?? false);
  const isNewRow = !options.existing;

  const { id, form, submission }: RowForm<Fields> = useRowForm<Fields, Row>({
    ...options,
    newRowId: draft?.id,
    prefill: { ...options.prefill, ...draft?.values },
    onBeforeCreate: (rowId, values) => {
      wasSubmitted.current = true;
      void writeDraft(storage, { id: rowId, kind, values, wasSubmitted: true });
    },
    onSaved: (row) => {
      if (isNewRow) void discardDraft(row.id);
      options.onSaved(row);
    },
  });

  const storeDraft = useEffectEvent(() => {
    void writeDraft(storage, {
      id,
      kind,
      values: form.getValues(),
      wasSubmitted: wasSubmitted.current,
    });
  });

  // Input that was typed and then removed again leaves nothing worth resuming.
  const discardEmptyDraft = useEffectEvent(() => {
    if (isNewRow && !draft) void discardDraft(id);
  });

  const shouldStoreDraft = isNewRow && submission.hasUnsavedChanges;
  const { subscribe } = form;
  useEffect(() => {
    if (!shouldStoreDraft) {
      discardEmptyDraft();
      return;
    }
    storeDraft();
    return subscribe({ formState: { values: true }, callback: () => storeDraft() });
  }, [shouldStoreDraft, subscribe]);

  return {
    id,
    form,
    submission: { ...submission, discardDraft: isNewRow ? () => discardDraft(id) : undefined },
  };
}
