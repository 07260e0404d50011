import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useRequiredContext } from './useRequiredContext';

type HorseFilterState = [horseId: string | undefined, setHorseId: (id: string | undefined) => void];

const HorseFilterContext = createContext<HorseFilterState | undefined>(undefined);

/** One filter for all tabs, so the chosen horse persists across them. */
export function HorseFilterProvider({ children }: PropsWithChildren): ReactElement {
  const state = useState<string>();
  return <HorseFilterContext value={state}>{children}</HorseFilterContext>;
}

export function useHorseFilterState(): HorseFilterState {
  return useRequiredContext(HorseFilterContext);
}
