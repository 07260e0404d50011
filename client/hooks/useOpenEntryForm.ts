import type { EntryFormRoute } from '@/types/routes';
import { useAppNavigation } from './useAppNavigation';
import { useHorses } from './useHorses';

/** Every entry needs a horse, so without one this opens Add Horse instead. */
export function useOpenEntryForm(): (route: EntryFormRoute, horseId?: string) => void {
  const navigation = useAppNavigation();
  const horses = useHorses();
  return (route, horseId) => {
    if (horses?.length === 0) navigation.navigate('HorseForm');
    else navigation.navigate(route, horseId ? { horseId } : undefined);
  };
}
