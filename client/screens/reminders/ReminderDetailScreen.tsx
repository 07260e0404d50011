import type { ReactElement } from 'react';
import { DetailActions } from '@/components/entries/DetailActions';
import { DetailHeader } from '@/components/entries/DetailHeader';
import { FactCard } from '@/components/entries/FactCard';
import { QueryView } from '@/components/feedback/QueryView';
import { IconBadge } from '@/components/IconBadge';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useHorseLookup } from '@/hooks/useHorses';
import { useRow } from '@/hooks/useRows';
import { formatWithYear } from '@/lib/format/dates';
import { describeRepeat, getFirstOccurrence } from '@/lib/recurrence';
import type { ScreenProps } from '@/types/routes';
import { toDay } from '@domain/days';
import { recurringReminderCollection } from '@domain/recurringReminder';
import { useDescribeStatus } from './useDescribeStatus';

export function ReminderDetailScreen({
  navigation,
  route,
}: ScreenProps<'ReminderDetail'>): ReactElement {
  const { id } = route.params;
  const findHorse = useHorseLookup();
  const describeStatus = useDescribeStatus();

  return (
    <QueryView query={useRow(recurringReminderCollection, id)}>
      {(reminder) => (
        <ScrollScreen>
          <DetailHeader
            art={<IconBadge icon="repeat" color="reminder" size={72} />}
            title={reminder.title}
            subtitle={describeStatus(reminder)}
          />
          <FactCard
            facts={{
              Horse: findHorse(reminder.horseId)?.name,
              Repeats: describeRepeat(reminder),
              From: formatWithYear(toDay(getFirstOccurrence(reminder))),
              Until: reminder.endDate && formatWithYear(reminder.endDate),
            }}
          />
          <DetailActions
            collection={recurringReminderCollection}
            id={id}
            deleteTitle="Delete this reminder?"
            onEdit={() => navigation.navigate('ReminderForm', { id })}
          />
        </ScrollScreen>
      )}
    </QueryView>
  );
}
