import { useState, type ReactElement } from 'react';
import { Illustration } from '@/components/art/Illustration';
import { Card } from '@/components/Card';
import { ChipRow } from '@/components/Chip';
import { toChoices } from '@/components/ChoiceChips';
import { APPOINTMENT_TYPE_ICONS } from '@/components/entries/typeIcons';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HorseFilterChip } from '@/components/HorseFilterChip';
import { IconBadge } from '@/components/IconBadge';
import { PagedList } from '@/components/layout/PagedList';
import { TabScreen } from '@/components/layout/TabScreen';
import { ListRow } from '@/components/ListRow';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { useToday } from '@/contexts/clock';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppointments, type AppointmentSegment } from '@/hooks/useAppointments';
import { useFilteredHorse, useHorseLookup } from '@/hooks/useHorses';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { formatDayAndTime } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import { APPOINTMENT_TYPE_LABELS, type Appointment } from '@domain/appointment';
import { StatusTag } from './StatusTag';

const SEGMENTS = toChoices<AppointmentSegment>({ upcoming: 'Upcoming', past: 'Past' });

export function AppointmentListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const horseId = useFilteredHorse()?.id;
  const findHorse = useHorseLookup();
  const [segment, setSegment] = useState<AppointmentSegment>('upcoming');
  const { list, items } = useAppointments(horseId)[segment];
  const openEntryForm = useOpenEntryForm();
  const addAppointment = (): void => openEntryForm('AppointmentForm', horseId);

  function renderAppointment(appointment: Appointment): ReactElement {
    const { id, type, startsAt, provider } = appointment;
    return (
      <Card isFlush>
        <ListRow
          leading={<IconBadge icon={APPOINTMENT_TYPE_ICONS[type]} color="appointment" />}
          title={APPOINTMENT_TYPE_LABELS[type]}
          subtitle={joinDetails(findHorse(appointment.horseId)?.name, provider)}
          onPress={() => navigation.navigate('AppointmentDetail', { id })}
        >
          <Text variant="detail">{formatDayAndTime(new Date(startsAt), today)}</Text>
          <StatusTag appointment={appointment} />
        </ListRow>
      </Card>
    );
  }

  return (
    <TabScreen
      title="Appointments"
      toolbar={
        <>
          <ChipRow>
            <HorseFilterChip />
          </ChipRow>
          <Segments label="When" choices={SEGMENTS} value={segment} onChange={setSegment} />
        </>
      }
      addAction={{ label: 'Add appointment', onPress: addAppointment }}
    >
      <PagedList
        key={`${segment}:${horseId}`}
        list={list}
        items={items}
        renderItem={renderAppointment}
        emptyState={
          <EmptyState
            art={<Illustration name="calendar" />}
            title={`No ${segment} appointments`}
            message="Note down the vet, farrier or trainer, and get a reminder the day before."
            action={{ label: 'Add an appointment', onPress: addAppointment }}
          />
        }
      />
    </TabScreen>
  );
}
