import type { SendRequest } from '@/types/apiClient';
import {
  MAX_PAGE_SIZE,
  type Collection,
  type ListFilters,
  type Page,
  type PageQuery,
  type StoredRow,
} from '@domain/collection';

export function fetchPage<Row extends StoredRow>(
  sendRequest: SendRequest,
  collection: Collection<object, Row>,
  query: ListFilters & Partial<PageQuery>,
): Promise<Page<Row>> {
  return sendRequest({ method: 'GET', path: collection.path, query });
}

/** Rejects if any page fails, so the result is never partial. */
export async function fetchAllRows<Row extends StoredRow>(
  sendRequest: SendRequest,
  collection: Collection<object, Row>,
  filters: ListFilters = {},
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | undefined;
  do {
    const query = { ...filters, limit: MAX_PAGE_SIZE, cursor };
    const page: Page<Row> = await fetchPage(sendRequest, collection, query);
    rows.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}
