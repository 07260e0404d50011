import type { ReactElement, ReactNode } from 'react';
import { useHorseList } from '@/hooks/useHorses';
import { useRow } from '@/hooks/useRows';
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
    <QueryView isForm query={useRow(collection, id)}>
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
    <QueryView isForm query={useHorseList().query}>
      {() => <RowLoader {...props} />}
    </QueryView>
  );
}
