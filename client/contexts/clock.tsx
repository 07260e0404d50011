import { focusManager } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { toDay, type Day } from '@domain/days';
import { useRequiredContext } from './useRequiredContext';

const TICK_INTERVAL_MS = 30_000;

const NowContext = createContext<Date | undefined>(undefined);
// A separate context, so that its consumers render once a day instead of on every tick.
const TodayContext = createContext<Day | undefined>(undefined);

export function ClockProvider({ children }: PropsWithChildren): ReactElement {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const intervalId = setInterval(updateNow, TICK_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, []);

  return (
    <NowContext value={now}>
      <TodayContext value={toDay(now)}>{children}</TodayContext>
    </NowContext>
  );
}

export function useNow(): Date {
  return useRequiredContext(NowContext);
}

export function useToday(): Day {
  return useRequiredContext(TodayContext);
}
