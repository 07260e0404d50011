import * as fc from 'fast-check';
import { flattenList, upsertIntoList } from '@/lib/cache/listPatches';

const PAGE_SIZE = 3;
const compareRows = (first, second) => first.key - second.key || first.id.localeCompare(second.id);

function loadPages(rows, pageCount: number) {
  const pages: any[] = [];
  do {
    const endIndex = (pages.length + 1) * PAGE_SIZE;
    const items = rows.slice(endIndex - PAGE_SIZE, endIndex);
    pages.push({ items, nextCursor: endIndex < rows.length ? items.at(-1) : null });
  } while (pages.length < pageCount && pages.at(-1).nextCursor);
  return { pages, pageParams: [] };
}

test('a patched list plus its unloaded pages equals the server’s list', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(20), { maxLength: 15 }),
      fc.integer({ min: 1, max: 5 }),
      fc.record({ id: fc.nat(20).map(String), key: fc.nat(20) }),
      (keys, pageCount, savedRow) => {
        const rows = keys.map((key, index) => ({ id: String(index), key })).sort(compareRows);
        const list = loadPages(rows, pageCount);
        const expected = [...rows.filter(({ id }) => id !== savedRow.id), savedRow].sort(
          compareRows,
        );

        const patchedRows = flattenList(upsertIntoList(list, savedRow, compareRows));

        const cursor = list.pages.at(-1).nextCursor;
        const unloadedRows = cursor ? expected.filter((row) => compareRows(row, cursor) > 0) : [];
        expect([...patchedRows, ...unloadedRows]).toEqual(expected);
      },
    ),
    { numRuns: 500 },
  );
});
