import type { ReactElement } from 'react';
import { Illustration } from '@/components/art/Illustration';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { TabScreen } from '@/components/layout/TabScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiaryExport } from '@/hooks/useExport';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { Diary } from './Diary';
import { DiaryToolbar } from './DiaryToolbar';
import { useDiaryFilters } from './useDiaryFilters';

export function TrainingListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const diaryFilters = useDiaryFilters();
  const { filters, isFiltered, clearFilters } = diaryFilters;
  const { horseId } = filters;
  const diaryExport = useDiaryExport(filters);
  const openEntryForm = useOpenEntryForm();
  const addSession = (): void => openEntryForm('TrainingSessionForm', horseId);

  const emptyState = isFiltered ? (
    <EmptyState
      art={<IconBadge icon="search" color="muted" size={72} />}
      title="Nothing found"
      message="No session fits these filters."
      action={{ label: 'Show all sessions', variant: 'secondary', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      art={<Illustration name="training" />}
      title="No sessions yet"
      message="Log each ride or lesson, and watch the progress add up."
      action={{ label: 'Log the first one', onPress: addSession }}
    />
  );

  return (
    <TabScreen
      title="Training Log"
      headerActions={
        <>
          <IconButton
            isFilled
            icon="bar-chart-2"
            label="Progress"
            onPress={() => navigation.navigate('Progress', { horseId })}
          />
          <IconButton
            isFilled
            icon="share"
            label="Export as CSV"
            isPending={diaryExport.isPending}
            onPress={diaryExport.run}
          />
        </>
      }
      toolbar={<DiaryToolbar {...diaryFilters} />}
      addAction={{ label: 'Add training session', onPress: addSession }}
    >
      <Diary key={JSON.stringify(filters)} filters={filters} emptyState={emptyState} />
    </TabScreen>
  );
}
