import { dehydrate, QueryClient } from '@tanstack/react-query';
import { serializeCache } from '@/lib/cache/persistence';
import { buildListKey } from '@/lib/cache/queryKeys';
import { trainingSessionCollection } from '@domain/trainingSession';

function serializeLists(filterSets: object[], pageCount: number, notes = '') {
  const queryClient = new QueryClient();
  const pages = Array(pageCount).fill({ items: Array(50).fill({ notes }), nextCursor: 'next' });
  for (const [index, filters] of filterSets.entries()) {
    const queryKey = buildListKey(trainingSessionCollection, filters, 'paged');
    queryClient.setQueryData(queryKey, { pages, pageParams: [] }, { updatedAt: index + 1 });
  }
  return serializeCache({ buster: '', timestamp: 0, clientState: dehydrate(queryClient) });
}

const LARGEST_NOTE = '🐴'.repeat(2000);
const HORSE_FILTERS = Array.from({ length: 20 }, (_, index) => ({ horseId: String(index) }));

test('only the first three pages of a list are persisted', () => {
  const [query] = JSON.parse(serializeLists([{}], 40)).clientState.queries;

  expect(query.state.data.pages).toHaveLength(3);
});

test('the persisted cache stays near 1 MB with the largest notes', () => {
  expect(Buffer.byteLength(serializeLists(HORSE_FILTERS, 1, LARGEST_NOTE))).toBeLessThan(1_010_000);
});

test('an unfiltered list is kept in preference to newer filtered lists', () => {
  const { queries } = JSON.parse(
    serializeLists([{}, ...HORSE_FILTERS], 1, LARGEST_NOTE),
  ).clientState;

  expect(queries.map(({ queryKey }) => queryKey[2])).toContainEqual({});
});
