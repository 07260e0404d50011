import type { ReactElement, ReactNode } from 'react';
import { useDraft } from '@/hooks/useDrafts';
import { useHorseList } from '@/hooks/useHorses';
import { useRow } from '@/hooks/useRows';
import type { Draft } from '@/lib/drafts';
import type { Collection, StoredRow } from '@domain/collection';
import { QueryView } from '../feedback/QueryView';

interface RowLoaderProps<Row extends StoredRow> {
  collection: Collection<object, Row>;
  id: string | undefined;
  children(row: Row | undefined): ReactNode;
}

function ExistingRowLoader<Row extends StoredRow>({
  collection,
  id,
  children,
}: RowLoaderProps<Row> & { id: string }): ReactElement {
  return (
    <QueryView ignoresRefetchErrors query={useRow(collection, id)}>
      {children}
    </QueryView>
  );
}

/** Renders a form once the row `id` is loaded, or immediately if `id` is undefined. */
export function RowLoader<Row extends StoredRow>(props: RowLoaderProps<Row>): ReactNode {
  const { id, children } = props;
  return id ? <ExistingRowLoader key={id} {...props} id={id} /> : children(undefined);
}

/** A RowLoader that also waits for the horses. */
export function EntryFormLoader<Row extends StoredRow>(props: RowLoaderProps<Row>): ReactElement {
  return (
    <QueryView ignoresRefetchErrors query={useHorseList().query}>
      {() => <RowLoader {...props} />}
    </QueryView>
  );
}

interface DraftLoaderProps {
  draftId: string;
  children(draft: Draft | undefined): ReactNode;
}

/** Renders a form once the draft and the horses are loaded. */
export function DraftLoader({ draftId, children }: DraftLoaderProps): ReactElement {
  const { data: draft, isPending } = useDraft(draftId);
  return (
    <QueryView ignoresRefetchErrors query={useHorseList().query}>
      {() => !isPending && children(draft ?? undefined)}
    </QueryView>
  );
}
