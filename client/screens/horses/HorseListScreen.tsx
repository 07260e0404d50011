import type { ReactElement } from 'react';
import { Illustration } from '@/components/art/Illustration';
import { Card } from '@/components/Card';
import { ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HorseFilterChip } from '@/components/HorseFilterChip';
import { PagedList } from '@/components/layout/PagedList';
import { TabScreen } from '@/components/layout/TabScreen';
import { ListRow } from '@/components/ListRow';
import { useToday } from '@/contexts/clock';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFilteredHorse, useHorseList } from '@/hooks/useHorses';
import { formatAge, joinDetails } from '@/lib/format/text';
import { HorseAvatar } from './HorseAvatar';

export function HorseListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const list = useHorseList();
  const filteredHorse = useFilteredHorse();
  const addHorse = (): void => navigation.navigate('HorseForm');

  return (
    <TabScreen
      title="My Horses"
      toolbar={
        <ChipRow>
          <HorseFilterChip />
        </ChipRow>
      }
      addAction={{ label: 'Add horse', onPress: addHorse }}
    >
      <PagedList
        list={list}
        items={filteredHorse ? [filteredHorse] : list.query.data}
        renderItem={(horse) => (
          <Card isFlush>
            <ListRow
              leading={<HorseAvatar horse={horse} size={72} />}
              title={horse.name}
              subtitle={joinDetails(horse.breed, formatAge(horse.birthYear, today))}
              onPress={() => navigation.navigate('HorseDetail', { id: horse.id })}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            art={<Illustration name="horses" />}
            title="No horses yet"
            message="Add the horses you look after, and their diary starts here."
            action={{ label: 'Add your first horse', onPress: addHorse }}
          />
        }
      />
    </TabScreen>
  );
}
