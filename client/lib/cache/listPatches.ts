import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@domain/collection';

export type CachedList<Row> = InfiniteData<Page<Row>>;

export function flattenList<Row>(list: CachedList<Row>): Row[] {
  return list.pages.flatMap((page) => page.items);
}

export function removeFromList<Row>(
  list: CachedList<Row>,
  shouldRemove: (row: Row) => boolean,
): CachedList<Row> {
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.filter((row) => !shouldRemove(row)),
  }));
  return { ...list, pages };
}

/** A `row` that sorts after all loaded rows is omitted, because a later page returns it. */
export function upsertIntoList<Row extends { id: string }>(
  list: CachedList<Row>,
  row: Row,
  compareRows: (first: Row, second: Row) => number,
): CachedList<Row> {
  const pageIndex = list.pages.findIndex(
    ({ items, nextCursor }) =>
      nextCursor === null || items.some((item) => compareRows(row, item) <= 0),
  );
  const pages = removeFromList(list, ({ id }) => id === row.id).pages.map((page, index) =>
    index === pageIndex ? { ...page, items: [...page.items, row].sort(compareRows) } : page,
  );
  return { ...list, pages };
}
