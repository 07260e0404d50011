import type { ReactElement } from 'react';
import { Illustration } from '@/components/art/Illustration';
import { DraftList } from '@/components/entries/DraftList';
import { QuickActions } from '@/components/entries/QuickActions';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { NextFollowUp } from '@/components/followUps/NextFollowUp';
import { IconButton } from '@/components/IconButton';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { TabScreen } from '@/components/layout/TabScreen';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { useNow } from '@/contexts/clock';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHorseList } from '@/hooks/useHorses';
import { useProfile } from '@/hooks/useProfile';
import { useRecentEntries } from '@/hooks/useRecentEntries';
import { formatGreeting } from '@/lib/format/text';
import { trainingSessionCollection } from '@domain/trainingSession';
import { Calendar } from './Calendar';
import { Trends } from './Trends';

export function DashboardScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { displayName } = useProfile();
  const { query } = useHorseList();
  const now = useNow();
  // Loaded in advance, so that the training form opens with its defaults.
  useRecentEntries(trainingSessionCollection, {});

  return (
    <TabScreen
      overline={`${formatGreeting(now)},`}
      title={displayName}
      headerActions={
        <>
          <IconButton
            isFilled
            icon="bell"
            label="Recurring reminders"
            onPress={() => navigation.navigate('Reminders')}
          />
          <IconButton
            isFilled
            icon="settings"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <QueryView query={query}>
        {(horses) => (
          <ScrollScreen>
            {horses.length === 0 ? (
              <EmptyState
                art={<Illustration name="horses" />}
                title="Welcome to Trotwell"
                message="Care, training and what’s due next all start with your horse."
                action={{
                  label: 'Add a horse to get started',
                  onPress: () => navigation.navigate('HorseForm'),
                }}
              />
            ) : (
              <>
                <NextFollowUp>
                  <PermissionBanner />
                </NextFollowUp>
                <QuickActions />
                <DraftList />
                <Trends horses={horses} />
                <Calendar />
              </>
            )}
          </ScrollScreen>
        )}
      </QueryView>
    </TabScreen>
  );
}
