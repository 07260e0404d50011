type GroupedItem<Row, Group> =
  { id: string; kind: 'heading'; group: Group } | { id: string; kind: 'row'; row: Row };

/** Inserts a heading before each run of `rows` that share a group. */
export function insertHeadings<Row extends { id: string }, Group extends string>(
  rows: Row[],
  getGroup: (row: Row) => Group,
): GroupedItem<Row, Group>[] {
  const items: GroupedItem<Row, Group>[] = [];
  let previousGroup: Group | undefined;
  for (const row of rows) {
    const group = getGroup(row);
    if (group !== previousGroup) items.push({ id: group, kind: 'heading', group });
    items.push({ id: row.id, kind: 'row', row });
    previousGroup = group;
  }
  return items;
}
