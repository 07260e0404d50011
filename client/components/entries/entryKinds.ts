import type { ColorName } from '@/constants/theme';
import type { IconName } from '@/types/icons';
import type { EntryFormRoute } from '@/types/routes';

interface EntryKindStyle {
  label: string;
  icon: IconName;
  color: ColorName;
  addLabel: string;
  formRoute: EntryFormRoute;
}

export const ENTRY_KINDS = {
  training: {
    label: 'Training',
    icon: 'activity',
    color: 'training',
    addLabel: 'Log training',
    formRoute: 'TrainingSessionForm',
  },
  health: {
    label: 'Health',
    icon: 'heart',
    color: 'health',
    addLabel: 'Log health',
    formRoute: 'HealthRecordForm',
  },
  appointment: {
    label: 'Appointment',
    icon: 'calendar',
    color: 'appointment',
    addLabel: 'New appointment',
    formRoute: 'AppointmentForm',
  },
  reminder: {
    label: 'Reminder',
    icon: 'repeat',
    color: 'reminder',
    addLabel: 'New reminder',
    formRoute: 'ReminderForm',
  },
} satisfies Record<string, EntryKindStyle>;
