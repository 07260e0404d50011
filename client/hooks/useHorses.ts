import { useCallback } from 'react';
import { useHorseFilterState } from '@/contexts/horseFilter';
import { horseCollection, type Horse } from '@domain/horse';
import { useAllRows, type RowList } from './useRows';

export function useHorseList(): RowList<Horse> {
  return useAllRows(horseCollection);
}

/** Returns undefined until the horses are loaded. */
export function useHorses(): Horse[] | undefined {
  return useHorseList().query.data;
}

export function useHorseLookup(): (horseId: string | undefined) => Horse | undefined {
  const horses = useHorses();
  return useCallback((horseId) => horses?.find(({ id }) => id === horseId), [horses]);
}

/** Returns undefined for "All horses", which includes a filter on a horse that was deleted. */
export function useFilteredHorse(): Horse | undefined {
  const [horseId] = useHorseFilterState();
  const findHorse = useHorseLookup();
  return findHorse(horseId);
}

/** Returns the horse that a new entry starts with: the requested one, or the user's only one. */
export function useInitialHorseId(requestedHorseId: string | undefined): string | undefined {
  const horses = useHorses();
  const findHorse = useHorseLookup();
  return (horses?.length === 1 ? horses[0] : findHorse(requestedHorseId))?.id;
}
