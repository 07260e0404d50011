import type { ReactElement } from 'react';
import { useToday } from '@/contexts/clock';
import { describeDueDate, getUrgency, type Urgency } from '@/lib/followUps/status';
import type { HealthRecord } from '@domain/healthRecord';
import { Tag, type TagProps } from '../Tag';

const URGENCY_STYLES: Record<Urgency, Omit<TagProps, 'label'>> = {
  overdue: { icon: 'alert-circle', color: 'danger' },
  today: { icon: 'bell', color: 'reminder' },
  upcoming: { icon: 'bell', color: 'muted' },
};

export function FollowUpTag({ record }: { record: HealthRecord }): ReactElement | null {
  const today = useToday();
  const { followUpDate, followUpDoneAt } = record;
  if (!followUpDate) return null;
  if (followUpDoneAt) return <Tag icon="check" color="training" label="Follow-up done" />;
  return (
    <Tag
      {...URGENCY_STYLES[getUrgency(followUpDate, today)]}
      label={describeDueDate(followUpDate, today)}
    />
  );
}
