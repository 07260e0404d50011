import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useHorseFilterState } from '@/contexts/horseFilter';
import { useFilteredHorse } from '@/hooks/useHorses';
import type { ListFilters } from '@domain/collection';
import { isValidDay } from '@domain/fields';
import type { TrainingType } from '@domain/trainingSession';

interface FilterInput {
  searchText: string;
  type: TrainingType | undefined;
  from: string | null;
  to: string | null;
}

export interface DiaryFilters {
  /** What the controls show, which can be incomplete. */
  input: FilterInput;
  /** What is sent to the server. */
  filters: ListFilters;
  isFiltered: boolean;
  updateInput(changes: Partial<FilterInput>): void;
  clearFilters(): void;
}

const EMPTY_INPUT: FilterInput = { searchText: '', type: undefined, from: null, to: null };
const SEARCH_DEBOUNCE_MS = 250;

export function useDiaryFilters(): DiaryFilters {
  const [, setHorseId] = useHorseFilterState();
  const [input, setInput] = useState(EMPTY_INPUT);
  const [debouncedText] = useDebounce(input.searchText.trim(), SEARCH_DEBOUNCE_MS);

  const filters: ListFilters = {
    horseId: useFilteredHorse()?.id,
    type: input.type,
    from: isValidDay(input.from) ? input.from : undefined,
    to: isValidDay(input.to) ? input.to : undefined,
    q: input.searchText && debouncedText ? debouncedText : undefined,
  };

  return {
    input,
    filters,
    isFiltered: Object.values(filters).some(Boolean),
    updateInput: (changes) => setInput((current) => ({ ...current, ...changes })),
    clearFilters() {
      setInput(EMPTY_INPUT);
      setHorseId(undefined);
    },
  };
}
