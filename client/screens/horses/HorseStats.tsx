import type { ReactElement } from 'react';
import { FactCard } from '@/components/entries/FactCard';
import { SectionQueryView } from '@/components/feedback/SectionQueryView';
import { Section } from '@/components/Section';
import { StatGrid } from '@/components/StatGrid';
import { useToday } from '@/contexts/clock';
import { useReport } from '@/hooks/useReport';
import type { HorseSummary } from '@domain/horseReports';

export function HorseStats({ horseId }: { horseId: string }): ReactElement {
  const timeQuery = { today: useToday() };
  const query = useReport<HorseSummary>(`/horses/${horseId}/summary`, {}, { timeQuery });

  return (
    <Section title="At a glance">
      <SectionQueryView query={query}>
        {({ counts, latestHealthRating, latestPerformanceRating }) => (
          <>
            <StatGrid
              stats={{
                'Latest health rating': latestHealthRating,
                'Latest performance rating': latestPerformanceRating,
              }}
            />
            <FactCard
              facts={{
                'Health records': counts.healthRecords.toLocaleString(),
                'Training sessions': counts.trainingSessions.toLocaleString(),
                Appointments: counts.appointments.toLocaleString(),
                'Recurring reminders': counts.reminders.toLocaleString(),
              }}
            />
          </>
        )}
      </SectionQueryView>
    </Section>
  );
}
