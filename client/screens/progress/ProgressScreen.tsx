import { useState, type ReactElement } from 'react';
import { ChipRow } from '@/components/Chip';
import { QueryView } from '@/components/feedback/QueryView';
import { HorseSelectChip } from '@/components/HorseFilterChip';
import { Toolbar } from '@/components/layout/Toolbar';
import { Segments } from '@/components/Segments';
import { DAY_COUNT_CHOICES } from '@/constants/ranges';
import { useToday } from '@/contexts/clock';
import { useTrainingStats } from '@/hooks/useTrainingStats';
import type { ScreenProps } from '@/types/routes';
import { ProgressReport } from './ProgressReport';

const RANGE_CHOICES = [...DAY_COUNT_CHOICES, { value: null, label: 'All time' }];

/** The date of the first session decides the range, and so the period of the bars. */
function AllTimeReport({ horseId }: { horseId: string | undefined }): ReactElement {
  const today = useToday();
  return (
    <QueryView ignoresRefetchErrors query={useTrainingStats({ horseId }, 'year')}>
      {({ firstDate }) => <ProgressReport horseId={horseId} start={{ from: firstDate ?? today }} />}
    </QueryView>
  );
}

export function ProgressScreen({ navigation, route }: ScreenProps<'Progress'>): ReactElement {
  const horseId = route.params?.horseId;
  const [dayCount, setDayCount] = useState<number | null>(90);

  return (
    <>
      <Toolbar>
        <ChipRow>
          <HorseSelectChip
            horseId={horseId}
            onChange={(id) => navigation.setParams({ horseId: id })}
          />
        </ChipRow>
        <Segments label="Range" choices={RANGE_CHOICES} value={dayCount} onChange={setDayCount} />
      </Toolbar>
      {dayCount ? (
        <ProgressReport horseId={horseId} start={{ dayCount }} />
      ) : (
        <AllTimeReport horseId={horseId} />
      )}
    </>
  );
}
