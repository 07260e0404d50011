import { subHours } from 'date-fns/subHours';
import type { ScheduledNotification } from '@/types/reminders';
import { APPOINTMENT_TYPE_LABELS } from '@domain/appointment';
import { toDay, type Instant } from '@domain/days';
import { formatDayAndTime } from '../format/dates';
import { joinDetails } from '../format/text';
import type { PlanInputs } from './planInputs';

/** Exactly 24 hours earlier, which across a clock change is not the same time of day. */
export function getAppointmentReminderTime(startsAt: Instant): Date {
  return subHours(startsAt, 24);
}

export function buildAppointmentNotifications(
  { id, type, startsAt, provider, location, reminderOn }: PlanInputs['appointments'][number],
  horseName: string,
): ScheduledNotification[] {
  if (!reminderOn) return [];
  const at = getAppointmentReminderTime(startsAt);
  const subject = type === 'other' ? 'appointment' : APPOINTMENT_TYPE_LABELS[type].toLowerCase();

  return [
    {
      id: `appointment:${id}:${at.getTime()}`,
      at,
      title: `${horseName}: ${subject} in 24 hours`,
      body: joinDetails(formatDayAndTime(new Date(startsAt), toDay(at)), provider, location),
      link: `/appointments/${id}`,
    },
  ];
}
