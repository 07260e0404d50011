import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { toChoices } from '@/components/ChoiceChips';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EntryFormScreen } from '@/components/forms/EntryFormScreen';
import { EntryFormLoader } from '@/components/forms/FormLoader';
import { InstantField } from '@/components/forms/InstantField';
import { NameField } from '@/components/forms/NameField';
import { focusOnReturn } from '@/components/forms/returnKey';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { ReminderNotice } from '@/components/notifications/ReminderNotice';
import { useToday } from '@/contexts/clock';
import { useCloseForm } from '@/hooks/forms/useCloseForm';
import { useRowForm } from '@/hooks/forms/useRowForm';
import { useInitialHorseId } from '@/hooks/useHorses';
import { useProfile } from '@/hooks/useProfile';
import { getAppointmentReminderTime } from '@/lib/notifications/appointmentNotifications';
import { prefillAppointment, suggestStartTime } from '@/lib/prefills';
import type { ScreenProps } from '@/types/routes';
import {
  APPOINTMENT_TYPE_LABELS,
  appointmentCollection,
  type Appointment,
  type AppointmentFields,
} from '@domain/appointment';
import { addToDay } from '@domain/days';
import { healthRecordCollection } from '@domain/healthRecord';

interface AppointmentFormProps {
  existing?: Appointment;
  prefill?: Partial<AppointmentFields>;
}

function AppointmentForm({ existing, prefill = {} }: AppointmentFormProps): ReactElement {
  // The first day that always leaves time for the 24-hour reminder.
  const defaultDay = addToDay(useToday(), { days: 2 });
  const { form, submission } = useRowForm({
    collection: appointmentCollection,
    existing,
    prefill: {
      startsAt: suggestStartTime(defaultDay),
      ...prefill,
      horseId: useInitialHorseId(prefill.horseId),
    },
    onSaved: useCloseForm('Appointment saved'),
  });
  const { control } = form;
  const [startsAt, reminderOn, status] = useWatch({
    control,
    name: ['startsAt', 'reminderOn', 'status'],
  });

  return (
    <EntryFormScreen form={form} submission={submission}>
      <ChoiceField
        control={control}
        name="type"
        label="Type"
        choices={toChoices(APPOINTMENT_TYPE_LABELS)}
      />
      <InstantField control={control} name="startsAt" label="Date and time" />
      {status === 'scheduled' && (
        <>
          <SwitchField
            control={control}
            name="reminderOn"
            label="Remind me"
            hint="24 hours before"
          />
          {reminderOn && startsAt !== '' && (
            <ReminderNotice
              times={[getAppointmentReminderTime(startsAt)]}
              tooLateMessage="Too close for a 24-hour reminder"
            />
          )}
        </>
      )}
      <NameField
        control={control}
        name="provider"
        label="Provider"
        hint="Optional"
        {...focusOnReturn(form, 'location')}
      />
      <NameField
        control={control}
        name="location"
        label="Location"
        hint="Optional"
        {...focusOnReturn(form, 'notes')}
      />
      <TextField multiline control={control} name="notes" label="Notes" hint="Optional" />
    </EntryFormScreen>
  );
}

export function AppointmentFormScreen({ route }: ScreenProps<'AppointmentForm'>): ReactElement {
  const { id, horseId, followUpId } = route.params ?? {};
  const { contacts } = useProfile();

  if (followUpId) {
    return (
      <EntryFormLoader collection={healthRecordCollection} id={followUpId}>
        {(record) => <AppointmentForm prefill={record && prefillAppointment(record, contacts)} />}
      </EntryFormLoader>
    );
  }

  return (
    <EntryFormLoader collection={appointmentCollection} id={id}>
      {(existing) => <AppointmentForm existing={existing} prefill={{ horseId }} />}
    </EntryFormLoader>
  );
}
