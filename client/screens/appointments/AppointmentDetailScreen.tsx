import type { ReactElement } from 'react';
import { DetailActions } from '@/components/entries/DetailActions';
import { DetailHeader } from '@/components/entries/DetailHeader';
import { FactCard } from '@/components/entries/FactCard';
import { APPOINTMENT_TYPE_ICONS } from '@/components/entries/typeIcons';
import { QueryView } from '@/components/feedback/QueryView';
import { IconBadge } from '@/components/IconBadge';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useToday } from '@/contexts/clock';
import { useHorseLookup } from '@/hooks/useHorses';
import { useRow } from '@/hooks/useRows';
import { formatDayAndTime } from '@/lib/format/dates';
import type { ScreenProps } from '@/types/routes';
import { APPOINTMENT_TYPE_LABELS, appointmentCollection } from '@domain/appointment';
import { StatusActions } from './StatusActions';
import { StatusTag } from './StatusTag';

export function AppointmentDetailScreen({
  navigation,
  route,
}: ScreenProps<'AppointmentDetail'>): ReactElement {
  const { id } = route.params;
  const today = useToday();
  const findHorse = useHorseLookup();

  return (
    <QueryView query={useRow(appointmentCollection, id)}>
      {(appointment) => (
        <ScrollScreen>
          <DetailHeader
            art={
              <IconBadge
                icon={APPOINTMENT_TYPE_ICONS[appointment.type]}
                color="appointment"
                size={72}
              />
            }
            title={APPOINTMENT_TYPE_LABELS[appointment.type]}
            subtitle={formatDayAndTime(new Date(appointment.startsAt), today)}
            tag={<StatusTag appointment={appointment} />}
          />
          <FactCard
            facts={{
              Horse: findHorse(appointment.horseId)?.name,
              Provider: appointment.provider,
              Location: appointment.location,
              Reminder:
                appointment.reminderOn && appointment.status === 'scheduled'
                  ? '24 hours before'
                  : 'Off',
            }}
            notes={appointment.notes}
          />
          {appointment.status === 'scheduled' && <StatusActions appointment={appointment} />}
          <DetailActions
            collection={appointmentCollection}
            id={id}
            deleteTitle="Delete this appointment?"
            onEdit={() => navigation.navigate('AppointmentForm', { id })}
          />
        </ScrollScreen>
      )}
    </QueryView>
  );
}
