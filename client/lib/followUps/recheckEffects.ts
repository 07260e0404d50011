import type { QueryClient } from '@tanstack/react-query';
import { hasOpenFollowUp, healthRecordCollection, type HealthRecord } from '@domain/healthRecord';
import { listCachedRows } from '../cache/cacheUpdates';
import { buildReportKey } from '../cache/queryKeys';

export interface RecheckChain {
  items: HealthRecord[];
}

export function buildChainPath(recordId: string): string {
  return `${healthRecordCollection.path}/${recordId}/rechecks`;
}

function predictClosedParent(
  queryClient: QueryClient,
  recheck: HealthRecord,
): HealthRecord | undefined {
  const parent = listCachedRows(queryClient, healthRecordCollection).find(
    ({ id }) => id === recheck.recheckOfId,
  );
  return parent && hasOpenFollowUp(parent)
    ? { ...parent, followUpDoneAt: recheck.createdAt }
    : undefined;
}

function predictReopenedParent(
  queryClient: QueryClient,
  detachedId: string,
): HealthRecord | undefined {
  const chainKey = buildReportKey(buildChainPath(detachedId));
  const chain = queryClient.getQueryData<RecheckChain>(chainKey)?.items ?? [];
  const parentId = chain.find(({ id }) => id === detachedId)?.recheckOfId;
  const parent = chain.find(({ id }) => id === parentId);
  const hasOtherRecheck = chain.some(
    ({ id, recheckOfId }) =>
      id !== detachedId && (recheckOfId === parentId || recheckOfId === detachedId),
  );
  return parent && !hasOtherRecheck ? { ...parent, followUpDoneAt: null } : undefined;
}

/**
 * Writing a recheck closes or reopens its parent's follow-up, which the response does not include.
 * Predicting it from the cache keeps reminders right if the network fails just after the write.
 */
export function predictParentUpdate(
  queryClient: QueryClient,
  { id, row, isCreate }: { id: string; row?: HealthRecord; isCreate: boolean },
): HealthRecord | undefined {
  if (row && isCreate) return predictClosedParent(queryClient, row);
  return row?.recheckOfId ? undefined : predictReopenedParent(queryClient, id);
}
