import type { ReactElement } from 'react';
import { Illustration } from '@/components/art/Illustration';
import { ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FollowUpCard } from '@/components/followUps/FollowUpCard';
import { HorseSelectChip } from '@/components/HorseFilterChip';
import { PagedList } from '@/components/layout/PagedList';
import { Toolbar } from '@/components/layout/Toolbar';
import { ListHeading } from '@/components/ListHeading';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { useToday } from '@/contexts/clock';
import { useFollowUpList, useOpenFollowUps } from '@/hooks/useFollowUps';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { getUrgency, type Urgency } from '@/lib/followUps/status';
import { insertHeadings } from '@/lib/groupRows';
import type { ScreenProps } from '@/types/routes';

const HEADINGS: Record<Urgency, string> = {
  overdue: 'Overdue',
  today: 'Today',
  upcoming: 'Upcoming',
};

export function FollowUpsScreen({ navigation, route }: ScreenProps<'FollowUps'>): ReactElement {
  const horseId = route.params?.horseId;
  const today = useToday();
  const list = useFollowUpList();
  const followUps = useOpenFollowUps(horseId);
  const openEntryForm = useOpenEntryForm();

  return (
    <>
      <Toolbar>
        <ChipRow>
          <HorseSelectChip
            horseId={horseId}
            onChange={(id) => navigation.setParams({ horseId: id })}
          />
        </ChipRow>
        <PermissionBanner />
      </Toolbar>
      <PagedList
        key={horseId}
        list={list}
        items={insertHeadings(followUps, ({ followUpDate }) => getUrgency(followUpDate, today))}
        getItemType={({ kind }) => kind}
        renderItem={(item) =>
          item.kind === 'heading' ? (
            <ListHeading title={HEADINGS[item.group]} />
          ) : (
            <FollowUpCard followUp={item.row} />
          )
        }
        emptyState={
          <EmptyState
            art={<Illustration name="calendar" />}
            title="Nothing to follow up"
            message="Give a health record a follow-up date, and it waits here until it’s dealt with."
            action={{
              label: 'Log health',
              onPress: () => openEntryForm('HealthRecordForm', horseId),
            }}
          />
        }
      />
    </>
  );
}
