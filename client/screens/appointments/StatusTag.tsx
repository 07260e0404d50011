import type { ReactElement } from 'react';
import { Tag } from '@/components/Tag';
import { useNow } from '@/contexts/clock';
import type { Appointment } from '@domain/appointment';

export function StatusTag({
  appointment: { status, startsAt },
}: {
  appointment: Appointment;
}): ReactElement {
  const now = useNow();
  if (status === 'done') return <Tag icon="check" color="training" label="Done" />;
  if (status === 'cancelled') return <Tag icon="x" color="muted" label="Cancelled" />;
  if (new Date(startsAt) < now)
    return <Tag icon="help-circle" color="reminder" label="Past — mark done?" />;
  return <Tag icon="clock" color="appointment" label="Scheduled" />;
}
