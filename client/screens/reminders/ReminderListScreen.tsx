import type { ReactElement } from 'react';
import { Illustration } from '@/components/art/Illustration';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconBadge } from '@/components/IconBadge';
import { PagedList } from '@/components/layout/PagedList';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Toolbar } from '@/components/layout/Toolbar';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { SplitRow } from '@/components/SplitRow';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHorseLookup } from '@/hooks/useHorses';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { useAllRows } from '@/hooks/useRows';
import { useRowWriter } from '@/hooks/useRowWriter';
import { joinDetails } from '@/lib/format/text';
import { describeRepeat } from '@/lib/recurrence';
import { recurringReminderCollection, type RecurringReminder } from '@domain/recurringReminder';
import { useDescribeStatus } from './useDescribeStatus';

function ReminderRow({ reminder }: { reminder: RecurringReminder }): ReactElement {
  const { id, horseId, title, active } = reminder;
  const navigation = useAppNavigation();
  const findHorse = useHorseLookup();
  const describeStatus = useDescribeStatus();
  const { updateRow } = useRowWriter(recurringReminderCollection);
  const activation = useAction('Not saved', (isActive: boolean) =>
    updateRow(id, { active: isActive }),
  );

  return (
    <Card isFlush>
      <SplitRow
        leading={<IconBadge icon="repeat" color={active ? 'reminder' : 'muted'} />}
        title={title}
        subtitle={joinDetails(findHorse(horseId)?.name, describeRepeat(reminder))}
        control={
          <Toggle
            label={`${title} active`}
            value={activation.isPending ? !active : active}
            onChange={activation.run}
          />
        }
        onPress={() => navigation.navigate('ReminderDetail', { id })}
      >
        <Text variant="detail">{describeStatus(reminder)}</Text>
      </SplitRow>
    </Card>
  );
}

export function ReminderListScreen(): ReactElement {
  const list = useAllRows(recurringReminderCollection);
  const openEntryForm = useOpenEntryForm();

  return (
    <>
      <Toolbar>
        <PermissionBanner />
      </Toolbar>
      <PagedList
        list={list}
        items={list.query.data}
        renderItem={(reminder) => <ReminderRow key={reminder.id} reminder={reminder} />}
        emptyState={
          <EmptyState
            art={<Illustration name="calendar" />}
            title="No recurring reminders"
            message="Set one for anything that comes round again, like supplements or a worm count."
          />
        }
      />
      <ScreenFooter>
        <Button label="Add reminder" icon="plus" onPress={() => openEntryForm('ReminderForm')} />
      </ScreenFooter>
    </>
  );
}
