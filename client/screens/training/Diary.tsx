import { useMemo, type ReactElement } from 'react';
import { PagedList } from '@/components/layout/PagedList';
import { ListHeading } from '@/components/ListHeading';
import { useToday } from '@/contexts/clock';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import { useHorseLookup } from '@/hooks/useHorses';
import { usePagedRows } from '@/hooks/useRows';
import { useTrainingStats } from '@/hooks/useTrainingStats';
import { insertHeadings } from '@/lib/groupRows';
import { formatWeek, getPeriodStart } from '@/lib/periods';
import { formatTotals } from '@/lib/trainingSummary';
import type { ListFilters } from '@domain/collection';
import type { Day } from '@domain/days';
import { trainingSessionCollection } from '@domain/trainingSession';
import { SessionRow } from './SessionRow';

/** Returns the totals of the loaded weeks. The oldest week is counted whole, loaded or not. */
function useWeekTotals(filters: ListFilters, oldestLoadedDay: Day | undefined): Map<Day, string> {
  const oldestWeekStart = oldestLoadedDay && getPeriodStart(oldestLoadedDay, 'week');
  const from =
    oldestWeekStart && oldestWeekStart > (filters.from ?? '') ? oldestWeekStart : filters.from;
  const { data } = useTrainingStats({ ...filters, from }, 'week', {
    isEnabled: oldestLoadedDay !== undefined,
    keepsPreviousData: true,
  });
  return useMemo(
    () => new Map(data?.byPeriod.map((week) => [week.start, formatTotals(week)])),
    [data],
  );
}

interface DiaryProps {
  filters: ListFilters;
  emptyState: ReactElement;
}

export function Diary({ filters, emptyState }: DiaryProps): ReactElement {
  const today = useToday();
  const findHorse = useHorseLookup();
  const deletion = useConfirmedDelete(trainingSessionCollection, { title: 'Delete this session?' });
  const list = usePagedRows(trainingSessionCollection, filters);
  const sessions = list.query.data;
  const weekTotals = useWeekTotals(filters, sessions?.at(-1)?.date);
  const items = useMemo(
    () => insertHeadings(sessions ?? [], ({ date }) => getPeriodStart(date, 'week')),
    [sessions],
  );

  return (
    <PagedList
      list={list}
      items={items}
      getItemType={({ kind }) => kind}
      renderItem={(item) =>
        item.kind === 'heading' ? (
          <ListHeading title={formatWeek(item.group, today)} detail={weekTotals.get(item.group)} />
        ) : (
          <SessionRow
            session={item.row}
            horseName={findHorse(item.row.horseId)?.name}
            onDelete={() => deletion.run(item.id)}
          />
        )
      }
      emptyState={emptyState}
    />
  );
}
