import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { FollowUpActions } from '@/components/followUps/FollowUpActions';
import { FollowUpTag } from '@/components/followUps/FollowUpTag';
import { Section } from '@/components/Section';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFollowUpCompletion } from '@/hooks/useFollowUps';
import { formatLongDay } from '@/lib/format/dates';
import { hasOpenFollowUp, type HealthRecord } from '@domain/healthRecord';

export function FollowUpSection({ record }: { record: HealthRecord }): ReactElement | null {
  const { reopen } = useFollowUpCompletion();
  const { id, followUpDate } = record;
  if (!followUpDate) return null;

  return (
    <Section title="Follow-up">
      <Card>
        <VStack gap="xs">
          <Text variant="strong">{formatLongDay(followUpDate)}</Text>
          <FollowUpTag record={record} />
        </VStack>
        {hasOpenFollowUp(record) ? (
          <FollowUpActions followUp={record} />
        ) : (
          <ChipRow>
            <Chip
              icon="rotate-ccw"
              label="Reopen"
              isPending={reopen.isPending}
              onPress={() => reopen.run(id)}
            />
          </ChipRow>
        )}
      </Card>
    </Section>
  );
}
