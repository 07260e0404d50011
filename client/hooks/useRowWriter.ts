import { useQueryClient } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { createRowWriter, type RowWriter } from '@/lib/rowWriter';
import type { Collection, StoredRow } from '@domain/collection';

export function useRowWriter<Fields extends object, Row extends StoredRow>(
  collection: Collection<Fields, Row>,
): RowWriter<Fields, Row> {
  return createRowWriter(useSession(), useQueryClient(), collection);
}
