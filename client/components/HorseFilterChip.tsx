import type { ReactElement } from 'react';
import { useHorseFilterState } from '@/contexts/horseFilter';
import { useFilteredHorse, useHorses } from '@/hooks/useHorses';
import { SelectChip } from './SelectChip';

export function HorseFilterChip(): ReactElement {
  const horses = useHorses() ?? [];
  const filteredHorse = useFilteredHorse();
  const [, setHorseId] = useHorseFilterState();

  return (
    <SelectChip
      label="Filter by horse"
      icon="horse"
      choices={[
        { value: undefined, label: 'All horses' },
        ...horses.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={filteredHorse?.id}
      onChange={setHorseId}
    />
  );
}
