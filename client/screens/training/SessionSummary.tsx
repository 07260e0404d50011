import type { ReactElement } from 'react';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToday } from '@/contexts/clock';
import { useHorseLookup } from '@/hooks/useHorses';
import { useRecentEntries } from '@/hooks/useRecentEntries';
import { useTrainingStats } from '@/hooks/useTrainingStats';
import { joinDetails } from '@/lib/format/text';
import { formatWeek, getWeekRange } from '@/lib/periods';
import { compareWithRecentAverage, formatTotals } from '@/lib/trainingSummary';
import { trainingSessionCollection, type TrainingSession } from '@domain/trainingSession';

/** The body of a toast, whose background is the inverse of the screen's. */
export function SessionSummary({ session }: { session: TrainingSession }): ReactElement {
  const { horseId, type, date } = session;
  const today = useToday();
  const findHorse = useHorseLookup();
  const week = getWeekRange(date);
  const weekStats = useTrainingStats({ horseId, ...week }, 'week');
  const recentSessions = useRecentEntries(trainingSessionCollection, { horseId, type });
  // Cached totals do not include the new session.
  const totals = weekStats.isFetchedAfterMount && weekStats.isSuccess && weekStats.data;

  return (
    <VStack gap="sm">
      {!weekStats.isError && date <= today && (
        <VStack>
          <Text variant="heading" color="background">
            {totals ? formatTotals(totals) : '…'}
          </Text>
          <Text variant="detail" color="background">
            {joinDetails(findHorse(horseId)?.name, formatWeek(week.from, today))}
          </Text>
        </VStack>
      )}
      <Text variant="detail" color="background">
        {compareWithRecentAverage(session, recentSessions)}
      </Text>
    </VStack>
  );
}
