import { useToday } from '@/contexts/clock';
import { useToast } from '@/contexts/toast';
import { buildChainPath, type RecheckChain } from '@/lib/followUps/recheckEffects';
import {
  hasOpenFollowUp,
  healthRecordCollection,
  type FollowUp,
  type HealthRecord,
} from '@domain/healthRecord';
import { useAction, type Action } from './useAction';
import { useReport } from './useReport';
import { useAllRows, type RowList } from './useRows';
import { useRowWriter } from './useRowWriter';

export function useFollowUpList(): RowList<HealthRecord> {
  return useAllRows(healthRecordCollection, { followUp: 'open' });
}

/** Returns the open follow-ups of one horse or of all, soonest first. */
export function useOpenFollowUps(horseId?: string): FollowUp[] {
  const records = useFollowUpList().query.data ?? [];
  return records.filter(hasOpenFollowUp).filter((record) => !horseId || record.horseId === horseId);
}

export function useRecheckChain(recordId: string): HealthRecord[] {
  return useReport<RecheckChain>(buildChainPath(recordId)).data?.items ?? [];
}

/** Both actions take a record id. */
export function useFollowUpCompletion(): { markDone: Action<string>; reopen: Action<string> } {
  const { updateRow } = useRowWriter(healthRecordCollection);
  const showToast = useToast();

  const reopen = useAction('Not reopened', (id: string) => updateRow(id, { followUpDoneAt: null }));
  const markDone = useAction('Not marked done', async (id: string) => {
    const { title } = await updateRow(id, { followUpDoneAt: new Date().toISOString() });
    showToast({
      message: `${title} marked done`,
      action: { label: 'Undo', onPress: () => reopen.run(id) },
    });
  });

  return { markDone, reopen };
}

/** Counts the follow-ups that are overdue or due today. */
export function useDueFollowUpCount(horseId?: string): number {
  const today = useToday();
  return useOpenFollowUps(horseId).filter(({ followUpDate }) => followUpDate <= today).length;
}
