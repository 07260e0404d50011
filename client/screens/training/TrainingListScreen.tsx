import type { ReactElement } from 'react';
import { Illustration } from '@/components/art/Illustration';
import { ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HorseFilterChip } from '@/components/HorseFilterChip';
import { PagedList } from '@/components/layout/PagedList';
import { TabScreen } from '@/components/layout/TabScreen';
import { useFilteredHorse, useHorseLookup } from '@/hooks/useHorses';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { usePagedRows } from '@/hooks/useRows';
import { trainingSessionCollection } from '@domain/trainingSession';
import { SessionRow } from './SessionRow';

export function TrainingListScreen(): ReactElement {
  const horseId = useFilteredHorse()?.id;
  const findHorse = useHorseLookup();
  const list = usePagedRows(trainingSessionCollection, { horseId });
  const openEntryForm = useOpenEntryForm();
  const addSession = (): void => openEntryForm('TrainingSessionForm', horseId);

  return (
    <TabScreen
      title="Training Log"
      toolbar={
        <ChipRow>
          <HorseFilterChip />
        </ChipRow>
      }
      addAction={{ label: 'Add training session', onPress: addSession }}
    >
      <PagedList
        key={horseId}
        list={list}
        items={list.query.data}
        renderItem={(session) => (
          <SessionRow session={session} horseName={findHorse(session.horseId)?.name} />
        )}
        emptyState={
          <EmptyState
            art={<Illustration name="training" />}
            title="No sessions yet"
            message="Log each ride or lesson, and watch the progress add up."
            action={{ label: 'Log the first one', onPress: addSession }}
          />
        }
      />
    </TabScreen>
  );
}
