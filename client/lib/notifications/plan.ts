import type { ScheduledNotification } from '@/types/reminders';
import { compareKeys } from '@domain/collection';
import { buildAppointmentNotifications } from './appointmentNotifications';
import { buildFollowUpNotifications, buildOverdueSummaries } from './followUpNotifications';
import type { PlanInputs } from './planInputs';
import { buildRecurringNotifications } from './recurringNotifications';

interface PlanOptions {
  now: Date;
  capacity: number;
  hasOverdueSummary: boolean;
}

export function compareSoonestFirst(
  first: ScheduledNotification,
  second: ScheduledNotification,
): number {
  return first.at.getTime() - second.at.getTime() || compareKeys(first.id, second.id);
}

function buildOverflowNotification(at: Date): ScheduledNotification {
  return {
    id: `overflow:${at.getTime()}`,
    at,
    title: 'Open Trotwell to keep your reminders coming',
    body: 'Something is due, and this phone can hold only so many reminders at once.',
    link: '/',
  };
}

/** Reserves half of `capacity` for `oneTime`, so that daily reminders cannot displace them all. */
function limitToCapacity(
  oneTime: ScheduledNotification[],
  repeating: ScheduledNotification[],
  capacity: number,
): ScheduledNotification[] {
  const sortedOneTime = [...oneTime].sort(compareSoonestFirst);
  const reserved = sortedOneTime.slice(0, Math.floor(capacity / 2));
  const others = [...sortedOneTime.slice(reserved.length), ...repeating].sort(compareSoonestFirst);
  const ranked = [...reserved, ...others];

  const firstOmitted = ranked[capacity];
  const overflow = firstOmitted ? [buildOverflowNotification(firstOmitted.at)] : [];
  return [...ranked.slice(0, capacity), ...overflow].sort(compareSoonestFirst);
}

/** Returns the notifications that should be pending at `now`, soonest first. */
export function planNotifications(
  { horses, followUps, appointments, recurringReminders }: PlanInputs,
  { now, capacity, hasOverdueSummary }: PlanOptions,
): ScheduledNotification[] {
  const horseNames = new Map(horses.map(({ id, name }) => [id, name]));
  // A horse that another device added is unknown until the next complete load.
  const getHorseName = (row: { horseId: string }): string =>
    horseNames.get(row.horseId) ?? 'Your horse';
  const isInFuture = ({ at }: ScheduledNotification): boolean => at > now;

  const oneTime = [
    ...followUps.flatMap((row) => buildFollowUpNotifications(row, getHorseName(row))),
    ...appointments.flatMap((row) => buildAppointmentNotifications(row, getHorseName(row))),
  ];
  const repeating = [
    ...recurringReminders.flatMap((row) =>
      buildRecurringNotifications(row, getHorseName(row), now),
    ),
    ...(hasOverdueSummary ? buildOverdueSummaries(followUps, now) : []),
  ];
  return limitToCapacity(oneTime.filter(isInFuture), repeating.filter(isInFuture), capacity);
}
