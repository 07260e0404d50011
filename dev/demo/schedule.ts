import type { AppointmentFields, AppointmentType } from '@domain/appointment';
import { addToDay, combineDayAndTime, type Day, type Instant } from '@domain/days';
import type { RecurringReminderFields } from '@domain/recurringReminder';
import { HORSE_IDS } from './horses';

type AppointmentRow = [
  horse: keyof typeof HORSE_IDS,
  type: AppointmentType,
  daysAhead: number,
  clockTime: string,
  provider: string,
  status: AppointmentFields['status'],
];

const APPOINTMENTS: AppointmentRow[] = [
  ['juniper', 'veterinarian', -20, '10:00', 'Oakfield Equine', 'done'],
  ['copper', 'farrier', -12, '08:30', 'Tom Reed', 'done'],
  ['copper', 'trainer', -9, '16:00', 'Maya Ellison', 'cancelled'],
  ['juniper', 'trainer', -1, '17:00', 'Maya Ellison', 'scheduled'],
  ['juniper', 'farrier', 3, '08:30', 'Tom Reed', 'scheduled'],
  ['bramble', 'veterinarian', 5, '14:00', 'Oakfield Equine', 'scheduled'],
  ['copper', 'trainer', 13, '16:00', 'Maya Ellison', 'scheduled'],
];

function buildInstant(today: Day, daysAhead: number, clockTime: string): Instant {
  return combineDayAndTime(addToDay(today, { days: daysAhead }), clockTime).toISOString();
}

export function buildDemoAppointments(today: Day): AppointmentFields[] {
  return APPOINTMENTS.map(([horse, type, daysAhead, clockTime, provider, status]) => ({
    horseId: HORSE_IDS[horse],
    type,
    startsAt: buildInstant(today, daysAhead, clockTime),
    provider,
    location: 'Willow Farm Livery',
    notes: '',
    reminderOn: true,
    status,
  }));
}

export function buildDemoReminders(today: Day): RecurringReminderFields[] {
  const defaults = { firstAtLocal: null, intervalWeeks: null, endDate: null, active: true };
  return [
    {
      ...defaults,
      horseId: HORSE_IDS.bramble,
      title: 'Weigh tape',
      firstAt: buildInstant(today, -26, '08:00'),
      repeat: 'weekly',
    },
    {
      ...defaults,
      horseId: HORSE_IDS.juniper,
      title: 'Order joint supplement',
      firstAt: buildInstant(today, -50, '18:00'),
      repeat: 'monthly',
    },
  ];
}
