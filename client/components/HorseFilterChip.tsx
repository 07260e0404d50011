import type { ReactElement } from 'react';
import { useHorseFilterState } from '@/contexts/horseFilter';
import { useFilteredHorse, useHorses } from '@/hooks/useHorses';
import { SelectChip } from './SelectChip';

interface HorseSelectChipProps {
  horseId: string | undefined;
  onChange(horseId: string | undefined): void;
}

export function HorseSelectChip({ horseId, onChange }: HorseSelectChipProps): ReactElement {
  const horses = useHorses() ?? [];
  return (
    <SelectChip
      label="Filter by horse"

      choices={[
        { value: undefined, label: 'All horses' },
        ...horses.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={horseId}
      onChange={onChange}
    />
  );
}

/** Controls the filter that the tabs share. */
export function HorseFilterChip(): ReactElement {
  const [, setHorseId] = useHorseFilterState();
  return <HorseSelectChip horseId={useFilteredHorse()?.id} onChange={setHorseId} />;
}
