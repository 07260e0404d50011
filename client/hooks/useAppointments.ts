import { useNow } from '@/contexts/clock';
import { appointmentCollection, type Appointment } from '@domain/appointment';
import { usePagedRows, type RowList } from './useRows';

export type AppointmentSegment = 'upcoming' | 'past';

type SegmentedAppointments = Record<
  AppointmentSegment,
  { list: RowList<Appointment>; items: Appointment[] }
>;

export function useAppointments(horseId: string | undefined): SegmentedAppointments {
  const now = useNow().toISOString();
  const upcomingList = usePagedRows(appointmentCollection, { horseId, order: 'asc' }, () => ({
    from: now,
  }));
  const pastList = usePagedRows(appointmentCollection, { horseId, order: 'desc' }, () => ({
    to: now,
  }));
  const upcomingRows = upcomingList.query.data ?? [];

  // An appointment that has started since the lists were loaded moves to Past without a request.
  const rowsById = new Map(
    [...upcomingRows, ...(pastList.query.data ?? [])].map((row) => [row.id, row]),
  );
  const pastItems = [...rowsById.values()]
    .filter(({ startsAt }) => startsAt < now)
    .sort((first, second) => appointmentCollection.compareRows(first, second, { order: 'desc' }));

  return {
    upcoming: { list: upcomingList, items: upcomingRows.filter(({ startsAt }) => startsAt >= now) },
    past: { list: pastList, items: pastItems },
  };
}
