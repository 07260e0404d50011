import type { ReactElement } from 'react';
import { Illustration } from '@/components/art/Illustration';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HorseFilterChip } from '@/components/HorseFilterChip';
import { PagedList } from '@/components/layout/PagedList';
import { TabScreen } from '@/components/layout/TabScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDueFollowUpCount } from '@/hooks/useFollowUps';
import { useFilteredHorse, useHorseLookup } from '@/hooks/useHorses';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { usePagedRows } from '@/hooks/useRows';
import { healthRecordCollection } from '@domain/healthRecord';
import { HealthRecordRow } from './HealthRecordRow';

export function HealthListScreen(): ReactElement {
  const horseId = useFilteredHorse()?.id;
  const navigation = useAppNavigation();
  const dueCount = useDueFollowUpCount(horseId);
  const findHorse = useHorseLookup();
  const list = usePagedRows(healthRecordCollection, { horseId });
  const openEntryForm = useOpenEntryForm();
  const addRecord = (): void => openEntryForm('HealthRecordForm', horseId);

  return (
    <TabScreen
      title="Health Records"
      toolbar={
        <ChipRow>
          <HorseFilterChip />
          <Chip
            icon="bell"
            label={dueCount > 0 ? `Follow-ups · ${dueCount} due` : 'Follow-ups'}
            onPress={() => navigation.navigate('FollowUps', { horseId })}
          />
        </ChipRow>
      }
      addAction={{ label: 'Add health record', onPress: addRecord }}
    >
      <PagedList
        key={horseId}
        list={list}
        items={list.query.data}
        renderItem={(record) => (
          <HealthRecordRow record={record} horseName={findHorse(record.horseId)?.name} />
        )}
        emptyState={
          <EmptyState
            art={<Illustration name="health" />}
            title="No health records yet"
            message="Log vet, farrier and dentist visits to build a history."
            action={{ label: 'Log the first one', onPress: addRecord }}
          />
        }
      />
    </TabScreen>
  );
}
